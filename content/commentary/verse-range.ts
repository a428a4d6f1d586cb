import { convertToRefs, formatUsfmAddress } from '@/content/versification';
import { findVerseRange, isKnownRef } from '@/lib/bible/canon';
import { formatRef, type Ref, type VerseAddress } from '@/lib/bible/ref';

/** `eng` is the KJV's numbering, and `vul` that of the Vulgate and the Douay-Rheims. */
export const VERSIFICATIONS = ['eng', 'vul'] as const;
export type Versification = (typeof VERSIFICATIONS)[number];

/** A passage of one book in a work's own numbering. Both ends are included. */
export interface VerseRange extends VerseAddress {
  endChapter: number;
  endVerse: number;
}

export interface ResolvedRange {
  /** The covered verses in the work's own numbering. */
  verses: VerseAddress[];
  refs: Ref[];
}

/** Returns "JHN 3:16" for one verse, and "JHN 3:1-3:21" for a passage. */
export function formatRange(range: VerseRange): string {
  const start = formatUsfmAddress(range);
  const isSingleVerse = range.chapter === range.endChapter && range.verse === range.endVerse;
  return isSingleVerse ? start : `${start}-${range.endChapter}:${range.endVerse}`;
}

function convertVerse(address: VerseAddress, versification: Versification): Ref[] {
  const refs = versification === 'vul' ? convertToRefs('dra', address) : [formatRef(address)];
  if (!refs.every(isKnownRef)) {
    throw new RangeError(
      `${formatUsfmAddress(address)} does not exist in versification "${versification}"`
    );
  }
  return refs;
}

function listVerses(range: VerseRange): VerseAddress[] {
  const { book } = range;
  const verses: VerseAddress[] = [];
  for (let chapter = range.chapter; chapter <= range.endChapter; chapter++) {
    const { firstVerse = 1, lastVerse = 0 } = findVerseRange(book, chapter) ?? {};
    const startVerse = chapter === range.chapter ? range.verse : firstVerse;
    const endVerse = chapter === range.endChapter ? range.endVerse : lastVerse;
    for (let verse = startVerse; verse <= endVerse; verse++) verses.push({ book, chapter, verse });
  }
  return verses;
}

/** Lists what `range` covers. Throws a RangeError if it is reversed or an end does not exist. */
export function resolveRange(range: VerseRange, versification: Versification): ResolvedRange {
  // Checking the ends first bounds the loops of listVerses.
  convertVerse(range, versification);
  convertVerse({ ...range, chapter: range.endChapter, verse: range.endVerse }, versification);
  // The canon has chapter lengths for KJV numbering only.
  if (versification === 'vul' && range.endChapter > range.chapter) {
    throw new RangeError(`${formatRange(range)} must stay in one chapter in versification "vul"`);
  }
  const verses = listVerses(range);
  if (verses.length === 0) throw new RangeError(`${formatRange(range)} ends before it starts`);
  const refs = new Set(verses.flatMap((verse) => convertVerse(verse, versification)));
  return { verses, refs: [...refs] };
}
