import type { ArchiveFiles } from '@/content/archives/load-archive';
import { wrapError } from '@/content/archives/wrap-error';
import errataBySource from '@/content/errata.json';
import { formatUsfmAddress } from '@/content/versification';
import { findBookNumber } from '@/lib/bible/books';
import type { VerseAddress } from '@/lib/bible/ref';
import { BOOK_ORDERS } from './book-order';
import { extractBooks } from './extract-books';
import { createTextNormalizer, type NormalizedText } from './normalize-text';
import { type ParsedVerse, parseUsfm } from './parse-usfm';
import { applyErrata, type Erratum, prepareUsfm } from './prepare-usfm';
import type { BibleSource, TextSource } from './sources';

export interface ImportedVerse extends VerseAddress, NormalizedText {
  title: string | null;
}

const ERRATA: Record<string, Erratum[]> = errataBySource;

function parseBook(source: TextSource, bookCode: string, usfm: string): ParsedVerse[] {
  const errata = ERRATA[source.id]?.filter(({ ref }) => ref.startsWith(bookCode));
  const rewrites = source.quirks?.usfmRewrites?.filter(({ book }) => !book || book === bookCode);
  try {
    return parseUsfm(prepareUsfm(applyErrata(usfm, errata ?? []), rewrites ?? []));
  } catch (error) {
    throw wrapError(`${bookCode} in ${source.file}`, error);
  }
}

/** Returns the verses of `source` that have text, in its own book order. */
export function importVerses(source: TextSource, files: ArchiveFiles): ImportedVerse[] {
  const books = extractBooks(source, files);
  const normalizeText = createTextNormalizer(source.quirks ?? {});
  return BOOK_ORDERS[source.quirks?.bookOrder ?? 'kjv'].flatMap((bookCode) => {
    const book = findBookNumber(bookCode);
    const usfm = books.get(bookCode);
    if (!book || !usfm) return [];
    return parseBook(source, bookCode, usfm)
      .map(({ chapter, verse, body, title }) => ({
        book,
        chapter,
        verse,
        title: (title && normalizeText(title).text) || null,
        ...normalizeText(body),
      }))
      .filter(({ text }) => text !== '');
  });
}

/** Replaces the text at `usfmAddresses`. Each verse keeps its title and its first indent level. */
function applyPatch(
  verses: ImportedVerse[],
  patchVerses: ImportedVerse[],
  usfmAddresses: string[]
): ImportedVerse[] {
  const patchByAddress = new Map(patchVerses.map((verse) => [formatUsfmAddress(verse), verse]));
  return verses.map((verse) => {
    const usfmAddress = formatUsfmAddress(verse);
    if (!usfmAddresses.includes(usfmAddress)) return verse;
    const patchVerse = patchByAddress.get(usfmAddress);
    if (!patchVerse) throw new Error(`The patch has no verse ${usfmAddress}`);
    return { ...patchVerse, title: verse.title, lineStarts: verse.lineStarts.slice(0, 1) };
  });
}

function verifyCounts(source: BibleSource, verses: ImportedVerse[]): void {
  const actualCounts = [
    ['books', new Set(verses.map(({ book }) => book)).size],
    ['verses', verses.length],
    ['redLetterVerses', verses.filter(({ redSpans }) => redSpans.length > 0).length],
  ] as const;
  for (const [field, actualCount] of actualCounts) {
    if (actualCount !== source[field]) {
      throw new Error(`Expected ${source[field]} ${field} in ${source.file}, got ${actualCount}`);
    }
  }
}

/** Imports and patches a whole translation. Throws unless its counts equal those of `source`. */
export function importTranslation(
  source: BibleSource,
  files: ArchiveFiles,
  patchFiles: ArchiveFiles = new Map()
): ImportedVerse[] {
  let verses = importVerses(source, files);
  if (source.patch) {
    verses = applyPatch(verses, importVerses(source.patch, patchFiles), source.patch.verses);
  }
  verifyCounts(source, verses);
  return verses;
}
