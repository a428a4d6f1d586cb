import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { importVerses } from '@/content/bibles/import-translation';
import { applyErrata } from '@/content/bibles/prepare-usfm';
import { sliceSpans } from './built-bibles';

const SOURCE = { id: 'sample', file: 'sample.tar.gz', format: 'usfm' };

function importChapter(usfm, quirks) {
  const files = new Map([['book.usfm', Buffer.from(`\\id PSA\n\\c  1\n${usfm}\n`)]]);
  return importVerses({ ...SOURCE, quirks }, files);
}

describe('importVerses', () => {
  it('adds no space at a marker inside a word', () => {
    expect(importChapter('\\v 1 saca\\add lo\\add* ya')[0]).toMatchObject({
      text: 'sacalo ya',
      italicSpans: [[4, 6]],
    });
  });

  it('merges red spans across poetry lines', () => {
    const [verse] = importChapter('\\q1 \\v 1 \\wj one\\wj*\n\\q2 \\wj two\\wj*');
    expect(verse.redSpans).toEqual([[0, 7]]);
  });

  it('keeps exactly the marked words red, whatever is deleted around them', () => {
    const segment = fc.record({
      word: fc.stringMatching(/^[a-zé]{1,6}$/),
      isRed: fc.boolean(),
      noise: fc.constantFrom('', '  ', ' ¶ ', '\n', '\\f + \\ft a\nnote\\f*'),
    });
    fc.assert(
      fc.property(fc.array(segment, { minLength: 1 }), (segments) => {
        const parts = segments.map(({ word, isRed, noise }) =>
          isRed ? `\\wj ${word}${noise}\\wj*` : word + noise
        );
        const [{ text, redSpans }] = importChapter(`\\v 1 ${parts.join(' ')}`);
        const redWords = segments.filter(({ isRed }) => isRed).map(({ word }) => word);
        expect(text).toBe(segments.map(({ word }) => word).join(' '));
        expect(sliceSpans(text, redSpans).join(' ')).toBe(redWords.join(' '));
      })
    );
  });

  it('starts a verse at the indent level of the marker before it', () => {
    const verses = importChapter('\\p\n\\v 1 prose\n\\q1\n\\v 2 one\n\\b\n\\q2 two');
    expect(verses.map(({ lineStarts }) => JSON.stringify(lineStarts))).toEqual([
      '[]',
      '[[0,1],[4,2]]',
    ]);
  });

  it('capitalises a marked divine name', () => {
    expect(importChapter('\\v 1 the \\nd Lord\\nd*')[0].text).toBe('the LORD');
  });

  it('omits a verse that holds only a note', () => {
    const verses = importChapter('\\v 1 \\f + \\ft note\\f*\n\\v 2 two');
    expect(verses.map(({ verse }) => verse)).toEqual([2]);
  });

  it('applies a rewrite only to the book that it names', () => {
    const usfmRewrites = [
      { book: 'PSA', pattern: 'one', replacement: 'uno' },
      { book: 'GEN', pattern: 'two', replacement: 'dos' },
    ];
    expect(importChapter('\\v 1 one two', { usfmRewrites })[0].text).toBe('uno two');
  });

  it('reads zipped USFX', () => {
    const usfx = `<usfx><book id="PSA"><id id="PSA"></id><c id="3" /><d>Title</d>
      <q><v id="1" /><w s="H1">One</w> <f caller="+">note</f>two<ve /></q></book></usfx>`;
    const files = new Map([['sample.zip', zipSync({ 'sample_usfx.xml': strToU8(usfx) })]]);
    expect(importVerses({ ...SOURCE, format: 'usfx-zip' }, files)).toMatchObject([
      { book: 19, chapter: 3, verse: 1, title: 'Title', text: 'One two' },
    ]);
  });

  it('rejects a repeated verse number', () => {
    expect(() => importChapter('\\v 1 one\n\\v 1 two')).toThrow(/PSA in sample.tar.gz.* repeats/);
  });

  it('rejects an unsupported marker', () => {
    expect(() => importChapter('\\v 1 one\n\\lit two')).toThrow('Unsupported marker \\lit');
  });
});

describe('applyErrata', () => {
  const errata = [{ ref: 'GEN 1:1', from: 'a.', to: '$&' }];

  it('treats both strings as literals', () => {
    expect(applyErrata('ab a.', errata)).toBe('ab $&');
  });

  it.each(['none', 'a. a.'])('names an erratum that does not occur once in %j', (usfm) => {
    expect(() => applyErrata(usfm, errata)).toThrow('Erratum GEN 1:1');
  });
});
