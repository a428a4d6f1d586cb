import { expect, test } from 'vitest';
import { formatSpokenText } from '@/lib/listen/spoken-text';

test.each([
  ["the LORD's house", "the Lord's house"],
  ['the LORD’S house', 'the Lord’s house'],
  ['O Lord GOD', 'O Lord God'],
  ['I AM THAT I AM', 'I Am That I Am'],
  ['Y HABLÓ JEHOVÁ', 'Y Habló Jehová'],
  ['L’Éternel est mon berger', 'L’Éternel est mon berger'],
  ['Jehovah [is] my shepherd', 'Jehovah is my shepherd'],
])('%s is spoken as %s', (text, expected) => {
  expect(formatSpokenText({ title: null, text })).toBe(expected);
});

test("a Psalm's title is spoken before its first verse", () => {
  const verse = { title: 'A Psalm of David.', text: 'The LORD is my shepherd' };
  expect(formatSpokenText(verse)).toBe('A Psalm of David. The Lord is my shepherd');
});
