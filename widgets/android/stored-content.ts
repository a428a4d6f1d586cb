import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, enums, type Infer, record, string, type } from 'superstruct';
import { DAILY_REFS } from '@/lib/daily/daily-refs';
import { THEME_PREFERENCES } from '@/lib/settings/preferences';
import type { WidgetContent } from '@/services/widgets/widget-publisher';

// Every daily verse is stored, so the headless task can serve any date without opening a database.

const STORAGE_KEY = 'wicklight/v1/widget';

const storedContentSchema = type({
  translationId: string(),
  theme: enums(THEME_PREFERENCES),
  versesByRef: record(
    string(),
    type({ text: string(), label: string(), translationCode: string(), url: string() })
  ),
});

export type StoredContent = Infer<typeof storedContentSchema>;

/** Returns undefined if the content is absent or damaged. */
export async function loadStoredContent(): Promise<StoredContent | undefined> {
  try {
    return create(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? ''), storedContentSchema);
  } catch {
    return undefined;
  }
}

/** Loads only the verses that are not stored in this translation already. */
export async function storeContent({
  translationId,
  theme,
  loadVerse,
}: WidgetContent): Promise<StoredContent> {
  const previous = await loadStoredContent();
  const reusableVerses = previous?.translationId === translationId ? previous.versesByRef : {};
  const content: StoredContent = { translationId, theme, versesByRef: {} };
  for (const ref of DAILY_REFS) {
    content.versesByRef[ref] = reusableVerses[ref] ?? (await loadVerse(ref));
  }
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(content));
  return content;
}
