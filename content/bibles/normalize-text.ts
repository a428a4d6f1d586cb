import type { LineStart, Span, Verse } from '@/lib/bible/verse';
import type { Quirks } from './sources';
import { deleteMatches, findMatchSpans, type Style, type StyledText } from './styled-text';

export type NormalizedText = Pick<
  Verse,
  'text' | 'redSpans' | 'italicSpans' | 'smallCapsSpans' | 'lineStarts'
>;

/** Pilcrows and the asterisks that call a note. */
const PRINT_MARK_PATTERN = /[¶*]/g;
const EXTRA_SPACE_PATTERN = /^ +| +$| +(?= )/g;

function skipSpace(text: string, offset: number): number {
  return text[offset] === ' ' ? offset + 1 : offset;
}

/** Returns sorted, trimmed, non-empty spans, merging those that only a space separates. */
function normalizeSpans(text: string, spans: Span[]): Span[] {
  const trimmedSpans = spans
    .map(([start, end]): Span => [skipSpace(text, start), text[end - 1] === ' ' ? end - 1 : end])
    .filter(([start, end]) => start < end)
    .sort(([leftStart], [rightStart]) => leftStart - rightStart);

  const mergedSpans: { start: number; end: number }[] = [];
  for (const [start, end] of trimmedSpans) {
    const previous = mergedSpans.at(-1);
    if (previous && start <= skipSpace(text, previous.end)) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedSpans.push({ start, end });
    }
  }
  return mergedSpans.map(({ start, end }) => [start, end]);
}

/** Drops empty lines. A single run of prose has no line starts. */
function normalizeLineStarts({ text, lineStarts }: StyledText): LineStart[] {
  // Of several markers at one offset, the last one wins.
  const levelByOffset = new Map(
    lineStarts.map(([offset, level]) => [skipSpace(text, offset), level])
  );
  levelByOffset.delete(text.length);
  const isProseRun = levelByOffset.size === 1 && levelByOffset.get(0) === 0;
  return isProseRun ? [] : [...levelByOffset];
}

function capitalizeSpans(text: string, spans: Span[]): string {
  return spans.reduce(
    (result, [start, end]) =>
      result.slice(0, start) + result.slice(start, end).toUpperCase() + result.slice(end),
    text
  );
}

/** Returns a function that turns parsed text into what is stored, applying a source's `quirks`. */
export function createTextNormalizer(quirks: Quirks): (parsedText: StyledText) => NormalizedText {
  const deletionPatterns = [
    PRINT_MARK_PATTERN,
    ...(quirks.textDeletions ?? []).map(({ pattern }) => new RegExp(pattern, 'g')),
  ];
  const divineNamePattern = quirks.divineNamePattern && new RegExp(quirks.divineNamePattern, 'g');

  return (parsedText) => {
    let styledText = { ...parsedText, text: parsedText.text.replace(/[^\S ]/g, ' ') };
    for (const pattern of deletionPatterns) {
      styledText = deleteMatches(deleteMatches(styledText, pattern), EXTRA_SPACE_PATTERN);
    }

    const { text, styles } = styledText;
    const selectSpans = (style: Style) =>
      styles.filter((entry) => entry.style === style).map((entry) => entry.span);
    const divineNameSpans = divineNamePattern ? findMatchSpans(text, divineNamePattern) : [];
    const smallCapsSpans = normalizeSpans(text, [...selectSpans('smallCaps'), ...divineNameSpans]);
    return {
      text: capitalizeSpans(text, smallCapsSpans),
      redSpans: normalizeSpans(text, selectSpans('red')),
      italicSpans: normalizeSpans(text, selectSpans('italic')),
      smallCapsSpans,
      lineStarts: normalizeLineStarts(styledText),
    };
  };
}
