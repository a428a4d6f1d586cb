import type { Language } from '@/lib/text/language';

export const TRANSLATION_IDS = [
  'bsb',
  'web',
  'kjv',
  'asv',
  'ylt',
  'darby',
  'cpdv',
  'dra',
  'rv1909',
  'lsg1910',
] as const;
export type TranslationId = (typeof TRANSLATION_IDS)[number];

export interface Translation {
  code: string;
  name: string;
  language: Language;
  bookCount: 66 | 73;
  hasRedLetter: boolean;
}

export const TRANSLATIONS: Record<TranslationId, Translation> = {
  bsb: {
    code: 'BSB',
    name: 'Berean Standard Bible',
    language: 'en',
    bookCount: 66,
    hasRedLetter: true,
  },
  web: {
    code: 'WEB',
    name: 'World English Bible',
    language: 'en',
    bookCount: 66,
    hasRedLetter: true,
  },
  kjv: {
    code: 'KJV',
    name: 'King James Version',
    language: 'en',
    bookCount: 66,
    hasRedLetter: true,
  },
  asv: {
    code: 'ASV',
    name: 'American Standard Version',
    language: 'en',
    bookCount: 66,
    hasRedLetter: false,
  },
  ylt: {
    code: 'YLT',
    name: "Young's Literal Translation",
    language: 'en',
    bookCount: 66,
    hasRedLetter: false,
  },
  darby: {
    code: 'DARBY',
    name: 'Darby Translation',
    language: 'en',
    bookCount: 66,
    hasRedLetter: false,
  },
  cpdv: {
    code: 'CPDV',
    name: 'Catholic Public Domain Version',
    language: 'en',
    bookCount: 73,
    hasRedLetter: false,
  },
  dra: { code: 'DRA', name: 'Douay-Rheims', language: 'en', bookCount: 73, hasRedLetter: false },
  rv1909: {
    code: 'RV1909',
    name: 'Reina-Valera 1909',
    language: 'es',
    bookCount: 66,
    hasRedLetter: false,
  },
  lsg1910: {
    code: 'LSG1910',
    name: 'Louis Segond 1910',
    language: 'fr',
    bookCount: 66,
    hasRedLetter: true,
  },
};

const DEFAULT_BY_LANGUAGE: Record<Language, TranslationId> = {
  en: 'bsb',
  es: 'rv1909',
  fr: 'lsg1910',
};

/** Falls back to WEB, which is built in, where a development build lacks the default. */
export function selectDefaultTranslation(
  language: Language,
  bundledIds: readonly TranslationId[]
): TranslationId {
  const defaultId = DEFAULT_BY_LANGUAGE[language];
  return bundledIds.includes(defaultId) ? defaultId : 'web';
}
