import type { ComponentType } from 'react';
import type { TextInputProps, View } from 'react-native';
import type { ThemePreference } from '@/lib/settings/preferences';
import type { Billing } from '@/services/billing/billing';
import type { CrashReporter } from '@/services/crash/crash-reporter';
import type { DatabaseOpener } from '@/services/database/sql-database';
import type { PagerProps } from '@/services/feed/pager';
import type { LinkSource } from '@/services/links/link-source';
import type { BackgroundPlayback } from '@/services/listen/background-playback';
import type { SpeechEngine } from '@/services/listen/speech-engine';
import type { TokenStore } from '@/services/session/token-store';
import type { WidgetPublisher } from '@/services/widgets/widget-publisher';

/** What an entry point passes to the app. */
export interface DeviceServices {
  apiUrl: string;
  supportEmail: string;
  Pager: ComponentType<PagerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
  databases: DatabaseOpener;
  tokenStore: TokenStore;
  links: LinkSource;
  /** With null, the store is unavailable and only a plan on the server grants access. */
  billing: Billing | null;
  speech: SpeechEngine;
  playback: BackgroundPlayback;
  widgets: WidgetPublisher;
  crashReporter: CrashReporter;
  focusScreenReader(view: View): void;
  /** Applies the theme to system UI, such as the keyboard and the share sheet. */
  setSystemTheme(preference: ThemePreference): void;
  shareText(text: string): Promise<unknown>;
}
