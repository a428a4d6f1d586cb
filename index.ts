import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AccessibilityInfo, Appearance, Share } from 'react-native';
import { boolean, create, string, type } from 'superstruct';
import { createApp } from '@/app/create-app';
import { PhonePager } from '@/components/feed/PhonePager';
import { createCrashlyticsReporter } from '@/services/crash/crashlytics-reporter';
import { phoneDatabaseOpener } from '@/services/database/phone-database-opener';
import { expoLinkSource } from '@/services/links/expo-link-source';
import { expoAudioPlayback } from '@/services/listen/expo-audio-playback';
import { expoSpeechEngine } from '@/services/listen/expo-speech-engine';
import { secureTokenStore } from '@/services/session/secure-token-store';
import { phoneWidgetPublisher, registerWidgetTask } from '@/widgets/phone-widgets';

const COLOR_SCHEMES = { system: 'unspecified', day: 'light', dark: 'dark' } as const;

const { apiUrl, supportEmail, hasFirebase } = create(
  Constants.expoConfig?.extra,
  type({ apiUrl: string(), supportEmail: string(), hasFirebase: boolean() })
);

registerWidgetTask();
registerRootComponent(
  createApp({
    apiUrl,
    supportEmail,
    Pager: PhonePager,
    // A getter, so that the sheet library and Reanimated load after launch.
    get SheetTextInput() {
      return BottomSheetTextInput;
    },
    databases: phoneDatabaseOpener,
    tokenStore: secureTokenStore,
    links: expoLinkSource,
    // Selling needs a store adapter here. See docs/billing.md.
    billing: null,
    speech: expoSpeechEngine,
    playback: expoAudioPlayback,
    widgets: phoneWidgetPublisher,
    crashReporter: createCrashlyticsReporter(hasFirebase),
    focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    setSystemTheme: (preference) => Appearance.setColorScheme(COLOR_SCHEMES[preference]),
    shareText: (message) => Share.share({ message }),
  })
);
