import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPreview, splitIntoParagraphs } from '@/lib/study/entry-text';

const bodies = fc
  .array(fc.lorem({ mode: 'sentences', maxCount: 120, size: 'max' }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((paragraphs) => paragraphs.join('\n\n'));

describe('splitIntoParagraphs', () => {
  it('keeps every word, in order', () => {
    fc.assert(
      fc.property(bodies, (body) => {
        expect(splitIntoParagraphs(body).join(' ')).toBe(body.replaceAll('\n\n', ' '));
      }),
      { numRuns: 30 }
    );
  });

  it('splits a paragraph of 99,000 characters between sentences', () => {
    const paragraphs = splitIntoParagraphs('One more sentence, a longer one. '.repeat(3000).trim());
    expect(paragraphs.filter((text) => text.length > 2000 || !text.endsWith('.'))).toEqual([]);
  });
});

describe('createPreview', () => {
  it('leaves a short entry unfolded', () => {
    expect(createPreview('word '.repeat(100))).toBeUndefined();
  });

  it('ends between words', () => {
    expect(createPreview('longword '.repeat(100))).toMatch(/^(longword )+…$/);
  });
});
