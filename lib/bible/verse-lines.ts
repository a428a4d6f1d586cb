import type { LineStart, Span, Verse } from './verse';

export interface TextRun {
  /** Offset into the verse's text. */
  start: number;
  text: string;
  isRed: boolean;
  isItalic: boolean;
  isSmallCaps: boolean;
}

export interface VerseLine {
  start: number;
  indentLevel: number;
  runs: TextRun[];
}

const PROSE: readonly LineStart[] = [[0, 0]];

function isInSpans(spans: readonly Span[], offset: number): boolean {
  return spans.some(([start, end]) => offset >= start && offset < end);
}

/** The initial of each word stays a full capital. */
function findSmallLetterSpans({ text, smallCapsSpans }: Verse): Span[] {
  return smallCapsSpans.flatMap(([start, end]) =>
    Array.from(text.slice(start, end).matchAll(/\S+/g), (word): Span => {
      const wordStart = start + word.index;
      return [wordStart + 1, wordStart + word[0].length];
    })
  );
}

function splitSpan([start, end]: Span, offsets: readonly number[]): Span[] {
  const innerOffsets = offsets.filter((offset) => offset > start && offset < end);
  const starts = [...new Set([start, ...innerOffsets])].sort((left, right) => left - right);
  return starts.map((pieceStart, index) => [pieceStart, starts[index + 1] ?? end]);
}

/** Splits a verse into lines of uniformly styled runs. The runs join to exactly `verse.text`. */
export function splitIntoLines(verse: Verse): VerseLine[] {
  const { text, redSpans, italicSpans } = verse;
  const smallLetterSpans = findSmallLetterSpans(verse);
  const styleOffsets = [...redSpans, ...italicSpans, ...smallLetterSpans].flat();
  const lineStarts = verse.lineStarts.length > 0 ? verse.lineStarts : PROSE;

  return lineStarts.map(([lineStart, indentLevel], index) => {
    const lineEnd = lineStarts[index + 1]?.[0] ?? text.length;
    const runs = splitSpan([lineStart, lineEnd], styleOffsets).map(([start, end]) => ({
      start,
      text: text.slice(start, end),
      isRed: isInSpans(redSpans, start),
      isItalic: isInSpans(italicSpans, start),
      isSmallCaps: isInSpans(smallLetterSpans, start),
    }));
    return { start: lineStart, indentLevel, runs };
  });
}

/** Returns the verse's text with each red span passed through `formatWords`. */
export function markRedSpans(
  { text, redSpans }: Verse,
  formatWords: (words: string) => string
): string {
  return splitSpan([0, text.length], redSpans.flat())
    .map(([start, end]) => {
      const words = text.slice(start, end);
      return isInSpans(redSpans, start) ? formatWords(words) : words;
    })
    .join('');
}
