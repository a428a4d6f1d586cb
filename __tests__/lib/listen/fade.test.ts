import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planUtterance } from '@/lib/listen/fade';

const TEXT = 'In the beginning God created the heaven and the earth.';

test.each([
  [Number.POSITIVE_INFINITY, TEXT, 1],
  [60_000, TEXT, 1],
  [6500, 'In the beginning God ', 1],
  [2500, 'In the ', 0.5],
  [1, 'In the ', 0.1],
])('with %d ms remaining, speaks "%s" at volume %d', (remainingMs, text, volume) => {
  expect(planUtterance(TEXT, remainingMs)).toEqual({ text, volume });
});

test('an utterance is always a non-empty prefix of the text', () => {
  fc.assert(
    fc.property(
      fc.string({ minLength: 1 }),
      fc.integer({ min: -1000, max: 9000 }),
      (text, remainingMs) => {
        const prefix = planUtterance(text, remainingMs).text;
        expect(prefix).not.toBe('');
        expect(text.startsWith(prefix)).toBe(true);
      }
    )
  );
});
