import { PSALMS } from './books';
import { formatRef, formatVerseLabel, parseRef, type Ref, type VerseAddress } from './ref';
import { TRANSLATIONS, type TranslationId } from './translations';

/** A range of UTF-16 offsets into a verse's text. `end` is exclusive. */
export type Span = readonly [start: number, end: number];

/** The offset at which a line starts, and its indent level: 0 for prose, 1 and up for poetry. */
export type LineStart = readonly [offset: number, indentLevel: number];

/** A verse in one translation, by that translation's own numbers. */
export interface VerseLocation extends VerseAddress {
  translationId: TranslationId;
}

export interface Verse extends VerseLocation {
  /** Zero-based index in the translation's reading order. */
  index: number;
  /** The ref that posts, Amens and saves attach to: the first of `refs` that is not a title. */
  ref: Ref;
  /** Every ref that the verse covers. */
  refs: readonly Ref[];
  text: string;
  /** A Psalm's title, on its first verse. */
  title: string | null;
  redSpans: readonly Span[];
  italicSpans: readonly Span[];
  smallCapsSpans: readonly Span[];
  /** Empty for a verse that is one run of prose. */
  lineStarts: readonly LineStart[];
}

/** Returns a label in the translation's language, such as "Psaume 51:12". */
export function formatLocationLabel(location: VerseLocation): string {
  return formatVerseLabel(location, TRANSLATIONS[location.translationId].language);
}

/** Returns a citation such as "John 3:16 KJV". */
export function formatCitation(location: VerseLocation): string {
  return `${formatLocationLabel(location)} ${TRANSLATIONS[location.translationId].code}`;
}

/** Drops every other property of a verse or a position. */
export function pickLocation({
  translationId,
  book,
  chapter,
  verse,
}: VerseLocation): VerseLocation {
  return { translationId, book, chapter, verse };
}

export function isSameLocation(left: VerseLocation, right: VerseLocation): boolean {
  return left.translationId === right.translationId && formatRef(left) === formatRef(right);
}

/** Adds the ref of a Psalm's title to its first verse, with which the title is shown. */
export function listRefsWithTitle({ book, verse, ref, refs }: Verse): readonly Ref[] {
  const address = parseRef(ref);
  if (book !== PSALMS || verse !== 1 || address?.verse !== 1) return refs;
  return [...new Set([formatRef({ ...address, verse: 0 }), ...refs])];
}
