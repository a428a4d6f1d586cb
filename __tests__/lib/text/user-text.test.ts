import { describe, expect, it } from 'vitest';
import { countCharacters, findTextProblem } from '@/lib/text/user-text';

describe('countCharacters', () => {
  it.each([
    ['an emoji', '🙏', 1],
    ['a decomposed accent', 'e\u0301', 1],
    ['a CRLF line break', 'a\r\nb', 3],
    ['surrounding spaces', '  amen ', 4],
  ])('counts %s', (_description, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('findTextProblem', () => {
  it.each([
    ['500 emoji', '🙏'.repeat(500), undefined],
    ['501 letters', 'a'.repeat(501), 'too_long'],
    ['spaces alone', ' \n\u00a0 ', 'empty'],
    ['zero-width characters alone', '\u200b\u3164', 'empty'],
    ['NUL', 'a\0b', 'invalid_character'],
    ['a lone surrogate', 'a\ud83d', 'invalid_character'],
  ])('classifies %s', (_description, text, expected) => {
    expect(findTextProblem(text, 500)).toBe(expected);
  });
});
