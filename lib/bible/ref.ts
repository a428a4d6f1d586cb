import type { Language } from '@/lib/text/language';
import { BOOKS, getBook, PSALMS } from './books';

/** `book.chapter.verse` in KJV numbering, the pivot between translations. John 3:16 is `43.3.16`. */
export type Ref = string;

/** A book, chapter and verse number, in KJV numbering or in a translation's own. */
export interface VerseAddress {
  book: number;
  chapter: number;
  verse: number;
}

const REF_PATTERN = /^([1-9]\d?)\.(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})$/;
const SINGLE_PSALM_NAMES: Record<Language, string> = { en: 'Psalm', es: 'Salmo', fr: 'Psaume' };
const PROLOGUE_NAMES: Record<Language, string> = { en: 'Prologue', es: 'Prólogo', fr: 'Prologue' };

export function formatRef({ book, chapter, verse }: VerseAddress): Ref {
  return `${book}.${chapter}.${verse}`;
}

/** Checks the syntax and the book number of `ref`, but not that the verse exists. */
export function parseRef(ref: string): VerseAddress | undefined {
  const match = REF_PATTERN.exec(ref);
  if (!match) return undefined;
  const address = { book: Number(match[1]), chapter: Number(match[2]), verse: Number(match[3]) };
  return address.book <= BOOKS.length ? address : undefined;
}

type ChapterAddress = Pick<VerseAddress, 'book' | 'chapter'>;

/** Returns the parts of a label such as "Psalm 23". Chapter 0 is a prologue. */
export function splitChapterLabel(
  { book, chapter }: ChapterAddress,
  language: Language
): [bookName: string, chapterName: string] {
  const bookName = book === PSALMS ? SINGLE_PSALM_NAMES[language] : getBook(book)[language];
  return [bookName, chapter === 0 ? PROLOGUE_NAMES[language] : String(chapter)];
}

export function formatChapterLabel(address: ChapterAddress, language: Language): string {
  return splitChapterLabel(address, language).join(' ');
}

/** Returns a label such as "Psalm 23:1" or "Sirach Prologue 1". */
export function formatVerseLabel(address: VerseAddress, language: Language): string {
  const separator = address.chapter === 0 ? ' ' : ':';
  return formatChapterLabel(address, language) + separator + address.verse;
}

/** Returns a label such as "John 3:1–21" or "Leviticus 5:14–6:7". Both ends are in one book. */
export function formatRangeLabel(
  start: VerseAddress,
  end: VerseAddress,
  language: Language
): string {
  const startLabel = formatVerseLabel(start, language);
  if (start.chapter !== end.chapter) return `${startLabel}–${end.chapter}:${end.verse}`;
  return start.verse === end.verse ? startLabel : `${startLabel}–${end.verse}`;
}
