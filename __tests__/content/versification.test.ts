import { describe, expect, it } from 'vitest';
import toKjv from '@/content/to-kjv.json';
import { convertToRefs, formatUsfmAddress, parseUsfmAddress } from '@/content/versification';
import { isKnownRef } from '@/lib/bible/canon';
import { TRANSLATION_IDS } from '@/lib/bible/translations';

describe('parseUsfmAddress', () => {
  it('inverts formatUsfmAddress', () => {
    const address = { book: 62, chapter: 4, verse: 19 };
    expect(parseUsfmAddress(formatUsfmAddress(address))).toEqual(address);
  });

  it('names an unknown book code', () => {
    expect(() => parseUsfmAddress('XYZ 1:1')).toThrow('XYZ 1:1');
  });
});

describe('convertToRefs', () => {
  it.each([
    ['an unlisted verse', 'dra', 'JHN 3:16', ['43.3.16']],
    ['a Vulgate Psalm', 'dra', 'PSA 22:1', ['19.23.1']],
    ['a numbered title', 'lsg1910', 'PSA 3:1', ['19.3.0']],
    ['a title joined to its verse', 'dra', 'PSA 52:1', ['19.53.0', '19.53.1']],
    ['a Greek addition', 'cpdv', 'EST 1:1', ['74.11.2']],
  ])('converts %s', (_description, translationId, usfmAddress, expectedRefs) => {
    expect(convertToRefs(translationId, parseUsfmAddress(usfmAddress))).toEqual(expectedRefs);
  });

  it.each(TRANSLATION_IDS)('maps %s only to known refs', (translationId) => {
    const refs = Object.keys(toKjv[translationId]).flatMap((usfmAddress) =>
      convertToRefs(translationId, parseUsfmAddress(usfmAddress))
    );
    expect(refs.filter((ref) => !isKnownRef(ref))).toEqual([]);
  });
});
