import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { createApp } from '@/app/create-app';
import { createLocalBilling } from './billing/local-billing';
import { BrowserPager } from './browser/BrowserPager';
import { browserPlayback } from './browser/background-playback';
import { browserDatabaseOpener } from './browser/database-opener';
import { readDevSetting } from './browser/dev-settings';
import { browserLinkSource } from './browser/link-source';
import { focusScreenReader } from './browser/screen-reader-focus';
import { shareText } from './browser/share-text';
import { browserSpeechEngine } from './browser/speech-engine';
import { browserTokenStore } from './browser/token-store';
import { browserWidgetPublisher } from './browser/widget-publisher';

const COLOR_SCHEMES = { system: 'light dark', day: 'light', dark: 'dark' };

registerRootComponent(
  createApp({
    apiUrl: readDevSetting('api-url') ?? 'http://127.0.0.1:3000',
    supportEmail: 'support@example.org',
    Pager: BrowserPager,
    SheetTextInput: TextInput,
    databases: browserDatabaseOpener,
    tokenStore: browserTokenStore,
    links: browserLinkSource,
    billing: createLocalBilling(),
    speech: browserSpeechEngine,
    playback: browserPlayback,
    widgets: browserWidgetPublisher,
    crashReporter: { reportError: (error, source) => console.error(`[${source}]`, error) },
    focusScreenReader,
    setSystemTheme(preference) {
      document.documentElement.style.colorScheme = COLOR_SCHEMES[preference];
    },
    shareText,
  })
);
