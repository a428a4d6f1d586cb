import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { type Language, selectLanguage } from '@/lib/text/language';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import { setFormatLocale } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CATALOGS: Record<Language, typeof en> = { en, es, fr };

/** Starts i18next synchronously in the device's language, and returns that language. */
export function initializeI18n(): Language {
  const languageTags = getLocales().map((locale) => locale.languageTag);
  const language = selectLanguage(languageTags);
  setFormatLocale(languageTags.find((tag) => tag.split('-')[0] === language) ?? language);
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // React Native renders text as text.
    interpolation: { escapeValue: false },
  });
  return language;
}
