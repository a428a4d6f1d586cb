export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const [primarySubtag] = tag
      .trim()
      .toLowerCase()
      .split(/[^a-z]/);
    const language = LANGUAGES.find((supported) => supported === primarySubtag);
    if (language) return language;
  }
  return 'en';
}
