import { formatUsfmAddress } from '@/content/versification';
import type { Note } from './note';

export type Replacement = readonly [pattern: string | RegExp, replacement: string];

/** The faults of one transcription. Addresses are written as in the source: "PSA 12:7". */
export interface Errata {
  /** The correct verse number for the first note at an address. */
  verseCorrections?: Record<string, number>;
  /** For a chapter whose verse numbers restart midway, the offset of its second part. */
  restartOffsets?: Record<string, number>;
  /** Applied in order to each note's text. */
  replacements?: readonly Replacement[];
}

/** By work id. */
export const ERRATA: Record<string, Errata> = {
  haydock: {
    verseCorrections: { 'PSA 12:7': 6 },
    restartOffsets: { 'PSA 9': 21, 'PSA 113': 8 },
    replacements: [
      ['B\\but', 'But'],
      ['[See the Notes section, below.]', ''],
      // A broken HTML tag, and the sign that separates lines of quoted verse.
      ['p style="margin-left: 40px"p&gt;', ''],
      [/ ?∫/g, ' /'],
      // JOS 21:36 has `\f*q` for the quotation marker `\fq`.
      ['\\f*q', ''],
      // ROM 4:5 breaks off in its first sentence, and starts again on the same line.
      [/^.*\\f\* \+ \\fr 4:5\\ft /g, ''],
    ],
  },
  jfb: {
    verseCorrections: { 'HEB 13:7': 2 },
    replacements: [
      // Parentheses whose references the source has lost.
      [/ ?\([\s,;]*\)/g, ''],
      ['Gen_32', 'Gen 32'],
      // UTF-8 that was once decoded as Windows-1252.
      ['Ã&brvbr;', 'æ'],
      ['Ã†', 'Æ'],
      [/Å“(?=[A-Z])/g, 'Œ'],
      ['Å“', 'œ'],
      ['Ã¶', 'ö'],
      ['Â£', '£'],
    ],
  },
  wesley: { verseCorrections: { 'JOB 39:33': 30 } },
  clarke: {
    // A modern editor's insertions.
    replacements: [[/(, NAB)? ?\(editor's note:[^)]*\)/gi, '']],
  },
};

export function applyReplacements(text: string, replacements: readonly Replacement[] = []): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replaceAll(pattern, replacement),
    text
  );
}

export function correctVerseNumbers(notes: Note[], { verseCorrections = {} }: Errata): Note[] {
  const addresses = notes.map(formatUsfmAddress);
  return notes.map((note, index) => {
    const address = formatUsfmAddress(note);
    const verse = verseCorrections[address];
    const isMisnumbered = verse !== undefined && addresses.indexOf(address) === index;
    return isMisnumbered ? { ...note, verse, endVerse: verse } : note;
  });
}
