/** Maximum length of each text input, in code points. The app, server and database all use it. */
export const TEXT_LIMITS = { name: 30, post: 500, reportNote: 300 } as const;

export type TextProblem = 'empty' | 'too_long' | 'invalid_character';

// PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
// White space, controls, zero-width and direction marks, and the Hangul and Braille blanks.
const INVISIBLE_TEXT =
  // biome-ignore lint/suspicious/noControlCharactersInRegex: control characters are invisible
  /^(?:[\s\u0001-\u001f\u007f-\u009f\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|[\ufe00-\ufe0f]|\u034f)*$/;

/** Returns the form in which user text is counted and stored. */
export function normalizeUserText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Counts the code points of the normalized `text`, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeUserText(text)).length;
}

export function findTextProblem(text: string, maxLength: number): TextProblem | undefined {
  if (UNSTORABLE_CHARACTER.test(text)) return 'invalid_character';
  if (countCharacters(text) > maxLength) return 'too_long';
  if (INVISIBLE_TEXT.test(text.trim())) return 'empty';
  return undefined;
}
