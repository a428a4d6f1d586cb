const MAX_FONT_SIZE = 26;
const MIN_FONT_SIZE = 12;
const LEADING = 1.35;
/** In ems. Above Literata's average, so that a line of wide letters fits too. */
const CHARACTER_WIDTH = 0.57;

/** Returns Infinity if a word is wider than a line. */
function countLines(text: string, charactersPerLine: number): number {
  let lineCount = 1;
  let column = 0;
  for (const word of text.split(' ')) {
    if (word.length > charactersPerLine) return Number.POSITIVE_INFINITY;
    if (column + word.length > charactersPerLine) {
      lineCount += 1;
      column = 0;
    }
    column += word.length + 1;
  }
  return lineCount;
}

/**
 * Returns the largest size at which `text` fits in a box measured in dp, or else the smallest
 * legible one. The library's own `adjustsFontSizeToFit` shrinks text down to 1 dp.
 */
export function fitText(text: string, width: number, height: number) {
  const getLineHeight = (size: number) => Math.round(size * LEADING);
  const getMaxLines = (size: number) => Math.max(Math.floor(height / getLineHeight(size)), 1);
  const isFitting = (size: number) =>
    countLines(text, width / (size * CHARACTER_WIDTH)) <= getMaxLines(size);

  let fontSize = MAX_FONT_SIZE;
  while (fontSize > MIN_FONT_SIZE && !isFitting(fontSize)) fontSize -= 1;
  return { fontSize, lineHeight: getLineHeight(fontSize), maxLines: getMaxLines(fontSize) };
}
