import type { Language } from '@/lib/text/language';
import { findVerseRange } from './canon';
import { foldCaseAndAccents, matchBooks } from './match-books';
import { TRANSLATION_IDS } from './translations';

export interface ParsedReference {
  book: number;
  chapter?: number;
  verse?: number;
}

const MAX_INPUT_LENGTH = 200;

const TRANSLATION_CODE_PATTERN = new RegExp(`\\b(${TRANSLATION_IDS.join('|')})\\b`, 'g');
/** A bare "ch" counts only after a word, since "1 ch" and "ii ch" are Chronicles. */
const CHAPTER_WORD_PATTERN = /\b(?:chapter|chapitre|chap|capitulo|cap)\b|([a-hj-z])\W+ch\b/;
const VERSE_WORD_PATTERN = /(\d)\W*(?:verses?|versets?|versiculos?|vv?|vs)\W*(?=\d)/;
/** Everything up to the first number that is not the book's own. */
const BOOK_NAME_PATTERN = /^\W*(?:(?:the|la|le|el) )?\d?\D*/;
/** A dash is not a separator, because "Matthew 5-7" is a range of chapters. */
const NUMBERS_PATTERN = /^(\d+)(?:[\s:.,;/]+(\d+))?/;

function splitReference(input: string): { bookName: string; numbers: string } {
  const text = foldCaseAndAccents(input.trim().slice(0, MAX_INPUT_LENGTH))
    .replace(TRANSLATION_CODE_PATTERN, '')
    .replace(CHAPTER_WORD_PATTERN, '$1')
    .replace(VERSE_WORD_PATTERN, '$1:');
  const bookName = BOOK_NAME_PATTERN.exec(text)?.[0] ?? '';
  return { bookName, numbers: text.slice(bookName.length) };
}

/** Returns the books that a partly typed reference may mean, best first. Blank input matches all. */
export function searchBooks(input: string, preferredLanguage: Language): number[] {
  const { bookName } = splitReference(input);
  const isUnreadable = input.trim() !== '' && !/[a-z\d]/.test(bookName);
  return isUnreadable ? [] : matchBooks(bookName, preferredLanguage);
}

/**
 * Parses a reference typed in any supported language. A range or a list yields its first verse.
 * The numbers are not checked, because which of them exist depends on the translation.
 */
export function parseReference(
  input: string,
  preferredLanguage: Language
): ParsedReference | undefined {
  const { bookName, numbers } = splitReference(input);
  const hasTwoCharacters = /[a-z\d].*[a-z]/.test(bookName);
  const [book] = hasTwoCharacters ? matchBooks(bookName, preferredLanguage) : [];
  if (!book) return undefined;

  const [, firstNumber, secondNumber] = NUMBERS_PATTERN.exec(numbers) ?? [];
  if (!firstNumber) return { book };
  if (secondNumber) return { book, chapter: Number(firstNumber), verse: Number(secondNumber) };

  const hasOneChapter = findVerseRange(book, 2) === undefined;
  return hasOneChapter
    ? { book, chapter: 1, verse: Number(firstNumber) }
    : { book, chapter: Number(firstNumber) };
}
