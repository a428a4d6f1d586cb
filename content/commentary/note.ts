import {
  formatRange,
  type ResolvedRange,
  resolveRange,
  type VerseRange,
  type Versification,
} from './verse-range';

/** What a reader finds in a source file. */
export interface Note extends VerseRange {
  /** Plain text, with a blank line between paragraphs. */
  body: string;
}

/** A note whose range has been checked and converted to refs. */
export interface CommentaryEntry extends ResolvedRange {
  /** The formatted range in the work's own numbering. It is unique within the work. */
  sourceRange: string;
  body: string;
}

const PARAGRAPH_SEPARATOR = '\n\n';
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Matches every run of white space but a single space, which needs no replacement.
const IRREGULAR_WHITE_SPACE = /\s{2,}|[^\S ]/g;

export function collapseWhiteSpace(text: string): string {
  return text.replace(IRREGULAR_WHITE_SPACE, ' ').trim();
}

/** Builds a body from those `paragraphs` that have a letter or a digit. */
export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .filter((paragraph) => LETTER_OR_DIGIT.test(paragraph))
    .map((paragraph) => collapseWhiteSpace(paragraph).normalize('NFC'))
    .join(PARAGRAPH_SEPARATOR);
}

/** Drops empty notes, and joins those that share a range without repeating a body. */
export function mergeNotes(notes: Note[]): Note[] {
  const notesByRange = new Map<string, Note>();
  for (const note of notes.filter(({ body }) => body !== '')) {
    const range = formatRange(note);
    const earlier = notesByRange.get(range);
    if (!earlier) notesByRange.set(range, { ...note });
    else if (!earlier.body.includes(note.body)) earlier.body += PARAGRAPH_SEPARATOR + note.body;
  }
  return [...notesByRange.values()];
}

export function createEntry(note: Note, versification: Versification): CommentaryEntry {
  return { sourceRange: formatRange(note), ...resolveRange(note, versification), body: note.body };
}
