import type { UsfmRewrite } from './sources';

export interface Erratum {
  /** The verse, such as "MAT 24:27". */
  ref: string;
  /** A literal string that occurs exactly once in the book. */
  from: string;
  to: string;
}

/** Footnotes, cross references, and alternative chapter and verse numbers. */
const NOTE_PATTERN = /\\(f|x|rq|vp|ca)\s.*?\\\1\*/gs;
/** Headings, speakers, acrostic letters, remarks and introductions. */
const HEADING_PATTERN =
  /^\\(s|ms|mr|r|qa|sp|cl|cd|rem|mte?|ib|ili|imi?|imte?|ipi?|iq|is)\d?\b.*$/gm;

export function applyErrata(usfm: string, errata: readonly Erratum[]): string {
  return errata.reduce((text, { ref, from, to }) => {
    const parts = text.split(from);
    const matchCount = parts.length - 1;
    if (matchCount !== 1) {
      throw new Error(`Erratum ${ref}: expected 1 occurrence of "${from}", found ${matchCount}`);
    }
    return parts.join(to);
  }, usfm);
}

/** Removes what is not scripture up front, because usfm-js misparses a note inside `\wj`. */
export function prepareUsfm(usfm: string, rewrites: readonly UsfmRewrite[]): string {
  let text = usfm.replace(NOTE_PATTERN, '').replace(/ {2,}/g, ' ');
  for (const { pattern, replacement } of rewrites) {
    text = text.replace(new RegExp(pattern, 'gm'), replacement);
  }
  return text.replace(HEADING_PATTERN, '');
}
