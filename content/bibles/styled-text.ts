import type { LineStart, Span } from '@/lib/bible/verse';

export type Style = 'red' | 'italic' | 'smallCaps';

/** Text with offsets into it. Spans and lines may be empty, or start and end on a space. */
export interface StyledText {
  text: string;
  styles: { style: Style; span: Span }[];
  lineStarts: LineStart[];
}

export function findMatchSpans(text: string, globalPattern: RegExp): Span[] {
  return [...text.matchAll(globalPattern)].map((match) => [
    match.index,
    match.index + match[0].length,
  ]);
}

/** Deletes every match of `globalPattern`, and shifts the offsets to follow their characters. */
export function deleteMatches(styledText: StyledText, globalPattern: RegExp): StyledText {
  const deletedSpans = findMatchSpans(styledText.text, globalPattern);
  if (deletedSpans.length === 0) return styledText;

  function shiftOffset(offset: number): number {
    let deletedCount = 0;
    for (const [start, end] of deletedSpans) {
      if (start < offset) deletedCount += Math.min(end, offset) - start;
    }
    return offset - deletedCount;
  }

  return {
    text: styledText.text.replace(globalPattern, ''),
    styles: styledText.styles.map(({ style, span: [start, end] }) => ({
      style,
      span: [shiftOffset(start), shiftOffset(end)],
    })),
    lineStarts: styledText.lineStarts.map(([offset, level]) => [shiftOffset(offset), level]),
  };
}
