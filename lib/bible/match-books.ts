import { LANGUAGES, type Language } from '@/lib/text/language';
import { BOOK_ALIASES } from './book-aliases';
import { BOOKS } from './books';

interface BookName {
  book: number;
  language: Language;
  /** The name without leading filler words and spaces, such as "1john". */
  key: string;
}

/** The Greek additions that follow have refs, but are read as part of Esther and Daniel. */
const SELECTABLE_BOOK_COUNT = 73;

const IGNORED_WORDS = new Set(
  [
    'the of to book gospel according letter epistle saint st',
    'el la los de del a libro evangelio segun carta epistola san s',
    'le l d des aux livre evangile selon lettre epitre',
  ].flatMap((words) => words.split(' '))
);

/** The spellings of 1, 2, 3 and 4 before a book's name. */
const ORDINAL_PATTERNS = [
  /^(i|first|primer[ao]?|premiere?|1(st|er[ae]?|r[aeo]|[ao])?)$/,
  /^(ii|seconde?|segund[ao]|deuxieme|2(nd|e|eme|d?[ao])?)$/,
  /^(iii|third|tercer[ao]?|troisieme|3(rd|e|eme|era?|r?[ao])?)$/,
  /^(iv|fourth|4(th)?)$/,
];

export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function parseOrdinal(word: string): number | undefined {
  const index = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(word));
  return index === -1 ? undefined : index + 1;
}

/** Drops the filler words before the name itself, and turns an ordinal there into a digit. */
function createKey(name: string): string {
  const words: string[] = foldCaseAndAccents(name).match(/[a-z\d]+/g) ?? [];
  // The last word always belongs to the name, which it may abbreviate: "de", "1 the", "1re".
  const nameIndex = words.findIndex(
    (word, index) => index === words.length - 1 || !(IGNORED_WORDS.has(word) || parseOrdinal(word))
  );
  const ordinal = words.slice(0, nameIndex).map(parseOrdinal).find(Boolean) ?? '';
  return `${ordinal}${words.slice(nameIndex).join('')}`;
}

let cachedBookNames: BookName[] | undefined;

/** Built on first use, to keep it out of the app's launch. */
function getBookNames(): BookName[] {
  cachedBookNames ??= BOOKS.slice(0, SELECTABLE_BOOK_COUNT).flatMap((book, index) =>
    LANGUAGES.flatMap((language) => {
      const names = [book[language], ...(BOOK_ALIASES[book.code]?.[language] ?? [])];
      if (language === 'en') names.push(book.code);
      return names.map((name) => ({ book: index + 1, language, key: createKey(name) }));
    })
  );
  return cachedBookNames;
}

/** Returns the numbers of the books that `name` spells or abbreviates, best match first. */
export function matchBooks(name: string, preferredLanguage: Language): number[] {
  const query = createKey(name);
  const allNames = getBookNames();
  const preferredNames = allNames.filter(({ language }) => language === preferredLanguage);
  const rankedNames = [
    ...preferredNames.filter(({ key }) => key === query),
    ...preferredNames.filter(({ key }) => key.startsWith(query)),
    ...allNames.filter(({ key }) => key === query),
    ...allNames.filter(({ key }) => key.startsWith(query)),
    ...allNames.filter(({ key }) => key.replace(/^\d/, '').startsWith(query)),
  ];
  return [...new Set(rankedNames.map(({ book }) => book))];
}
