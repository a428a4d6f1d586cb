import { getBook, PSALMS } from './books';
import { LAST_VERSES } from './last-verses';
import { parseRef } from './ref';

/** The Greek additions keep their Douay-Rheims numbers, so two of their chapters start midway. */
const FIRST_VERSE_EXCEPTIONS: Record<string, number> = { 'ESG 10': 4, 'DAG 3': 24 };

/** Returns the verse numbers of a chapter in ref numbering, or undefined if it does not exist. */
export function findVerseRange(
  book: number,
  chapter: number
): { firstVerse: number; lastVerse: number } | undefined {
  const { code } = getBook(book);
  const lastVerse = LAST_VERSES[code]?.[chapter];
  if (!lastVerse) return undefined;
  return { firstVerse: FIRST_VERSE_EXCEPTIONS[`${code} ${chapter}`] ?? 1, lastVerse };
}

/** Whether `ref` names a verse or a Psalm's title (verse 0). */
export function isKnownRef(ref: string): boolean {
  const address = parseRef(ref);
  const range = address && findVerseRange(address.book, address.chapter);
  if (!address || !range) return false;
  if (address.verse === 0) return address.book === PSALMS;
  return address.verse >= range.firstVerse && address.verse <= range.lastVerse;
}
