// Expo compiles only this file. This hook lets it import other TypeScript.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { LANGUAGES } from './lib/text/language';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import { findFirebaseFiles } from './plugins/firebase-files';
import { COLORS } from './theme/colors';
import { WIDGET_NAME } from './widgets/widget-name';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.wicklight';
const SPLASH_IMAGE = './assets/images/splash.png';

const PLUGINS: Plugins = [
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-localization', { supportedLocales: [...LANGUAGES] }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-splash-screen',
    {
      image: SPLASH_IMAGE,
      imageWidth: 128,
      backgroundColor: COLORS.day.page,
      dark: { image: SPLASH_IMAGE, backgroundColor: COLORS.dark.page },
    },
  ],
  './plugins/with-backup-rules.ts',
  ['./plugins/with-widgets.ts', { name: WIDGET_NAME, catalogs: { en, es, fr } }],
];

const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages cannot be linked statically.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

function parseApiUrl(value: string): URL {
  if (!/^https?:\/\/[^/]+\/?$/i.test(value.trim())) {
    throw new Error(`WICKLIGHT_API_URL must be an http(s) URL without a path, got "${value}"`);
  }
  return new URL(value);
}

export default function buildConfig({ config, projectRoot }: ConfigContext): ExpoConfig {
  const apiUrl = parseApiUrl(process.env.WICKLIGHT_API_URL || 'http://localhost:3000');
  const supportEmail = process.env.WICKLIGHT_SUPPORT_EMAIL || 'support@wicklight.example';
  const firebaseFiles = findFirebaseFiles(projectRoot);

  return {
    name: 'Wicklight',
    slug: 'wicklight',
    version: config.version,
    scheme: 'wicklight',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.WICKLIGHT_APPLE_TEAM_ID,
      supportsTablet: true,
      // An iPad app that allows Split View cannot be limited to portrait.
      requireFullScreen: true,
      associatedDomains:
        apiUrl.protocol === 'https:' ? [`webcredentials:${apiUrl.hostname}`] : undefined,
      googleServicesFile: firebaseFiles?.ios,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: COLORS.dark.page,
      },
      googleServicesFile: firebaseFiles?.android,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: firebaseFiles ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
    extra: { apiUrl: apiUrl.origin, supportEmail, hasFirebase: Boolean(firebaseFiles) },
  };
}
