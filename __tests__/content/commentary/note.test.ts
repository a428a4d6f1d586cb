import { expect, test } from 'vitest';
import { mergeNotes } from '@/content/commentary/note';

function mergeBodies(...bodies) {
  const range = { book: 1, chapter: 1, verse: 1, endChapter: 1, endVerse: 1 };
  return mergeNotes(bodies.map((body) => ({ ...range, body }))).map((note) => note.body);
}

test('appends a second note on the same range', () => {
  expect(mergeBodies('One.', 'Two.')).toEqual(['One.\n\nTwo.']);
});

test('drops a second note that the first contains', () => {
  expect(mergeBodies('One. Two.', 'Two.')).toEqual(['One. Two.']);
});

test('drops an empty note', () => {
  expect(mergeBodies('')).toEqual([]);
});
