const PREVIEW_LENGTH = 360;
// Folding away only a line or two would cost the reader more than it saves.
const MAX_UNFOLDED_LENGTH = 520;
// Keeps each list row short enough to lay out within a frame.
const MAX_PARAGRAPH_LENGTH = 2000;

/** The last sentence end, or failing that the last space, in the second half of `maxLength`. */
function findBreakOffset(text: string, maxLength: number): number {
  const offsets = [text.lastIndexOf('. ', maxLength - 1) + 1, text.lastIndexOf(' ', maxLength)];
  return offsets.find((offset) => offset > maxLength / 2) ?? maxLength;
}

/** Returns the start of a long `body`, or undefined if the whole of it is short enough to show. */
export function createPreview(body: string): string | undefined {
  if (body.length <= MAX_UNFOLDED_LENGTH) return undefined;
  return `${body.slice(0, findBreakOffset(body, PREVIEW_LENGTH)).trimEnd()} …`;
}

/** Splits `body` at blank lines, and splits a very long paragraph between sentences. */
export function splitIntoParagraphs(body: string): string[] {
  const paragraphs: string[] = [];
  for (let rest of body.split(/\n{2,}/)) {
    while (rest.length > MAX_PARAGRAPH_LENGTH) {
      const offset = findBreakOffset(rest, MAX_PARAGRAPH_LENGTH);
      paragraphs.push(rest.slice(0, offset));
      rest = rest.slice(offset).trimStart();
    }
    paragraphs.push(rest);
  }
  return paragraphs;
}
