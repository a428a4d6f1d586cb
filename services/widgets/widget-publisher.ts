import type { Ref } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import type { ThemePreference } from '@/lib/settings/preferences';

export interface WidgetVerse {
  text: string;
  /** Such as "Psalm 23:1". */
  label: string;
  translationCode: string;
  /** Opens this verse, whatever the date of the tap. */
  url: string;
}

export interface WidgetContent {
  translationId: TranslationId;
  theme: ThemePreference;
  /** Each platform loads as many daily verses as it can store. */
  loadVerse(ref: Ref): Promise<WidgetVerse>;
}

export interface WidgetPublisher {
  publish(content: WidgetContent): Promise<void>;
}
