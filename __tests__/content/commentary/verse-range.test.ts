import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveRange } from '@/content/commentary/verse-range';
import { parseUsfmAddress } from '@/content/versification';
import { formatRef } from '@/lib/bible/ref';

function resolvePassage(passage, versification = 'eng') {
  const [start, end] = passage.split('-');
  const [endChapter, endVerse] = end.split(':').map(Number);
  return resolveRange({ ...parseUsfmAddress(start), endChapter, endVerse }, versification);
}

test.each([
  ['JHN 3:16-3:16', 'eng', ['43.3.16']],
  ['MAT 15:39-16:2', 'eng', ['40.15.39', '40.16.1', '40.16.2']],
  ['PSA 22:1-22:1', 'vul', ['19.23.1']],
  ['PSA 50:1-50:3', 'vul', ['19.51.0', '19.51.1']],
  ['PSA 9:21-9:22', 'vul', ['19.9.20', '19.10.1']],
  ['DAN 13:1-13:1', 'vul', ['75.13.1']],
])('converts %s in %s numbering', (passage, versification, expectedRefs) => {
  expect(resolvePassage(passage, versification).refs).toEqual(expectedRefs);
});

test.each([
  ['JHN 3:37-4:1', 'eng', 'JHN 3:37 does not exist'],
  ['JHN 3:1-22:1', 'eng', 'JHN 22:1 does not exist'],
  ['JHN 3:0-3:1', 'eng', 'JHN 3:0 does not exist'],
  ['JHN 3:5-3:4', 'eng', 'ends before it starts'],
  ['JHN 4:1-3:4', 'eng', 'ends before it starts'],
  ['PSA 22:1-23:1', 'vul', 'must stay in one chapter'],
])('rejects %s in %s numbering', (passage, versification, expectedMessage) => {
  expect(() => resolvePassage(passage, versification)).toThrow(expectedMessage);
});

test('a range over Genesis has its 1,533 verses', () => {
  expect(resolvePassage('GEN 1:1-50:26').refs).toHaveLength(1533);
});

test('any range is the slice of its book between its ends', () => {
  const { verses } = resolvePassage('GEN 1:1-50:26');
  const index = fc.nat(verses.length - 1);
  fc.assert(
    fc.property(index, index, (left, right) => {
      const slice = verses.slice(Math.min(left, right), Math.max(left, right) + 1);
      const range = { ...slice[0], endChapter: slice.at(-1).chapter, endVerse: slice.at(-1).verse };
      expect(resolveRange(range, 'eng').refs).toEqual(slice.map(formatRef));
    })
  );
});
