import { describe, expect, it } from 'vitest';
import { formatRef, formatVerseLabel, parseRef } from '@/lib/bible/ref';

describe('parseRef', () => {
  it('inverts formatRef', () => {
    const address = { book: 43, chapter: 3, verse: 16 };
    expect(parseRef(formatRef(address))).toEqual(address);
  });

  it.each(['', '43.3', '043.3.16', '43.03.16', '0.1.1', '76.1.1', '43.3.16\n', 'John.3.16'])(
    'rejects %j',
    (ref) => {
      expect(parseRef(ref)).toBeUndefined();
    }
  );
});

describe('formatVerseLabel', () => {
  it.each([
    [19, 'en', 'Psalm 2:1'],
    [19, 'fr', 'Psaume 2:1'],
    [32, 'es', 'Jonás 2:1'],
    [67, 'en', 'Tobit 2:1'],
  ])('labels book %i in %s as %s', (book, language, expected) => {
    expect(formatVerseLabel({ book, chapter: 2, verse: 1 }, language)).toBe(expected);
  });

  it('names chapter 0 as a prologue', () => {
    expect(formatVerseLabel({ book: 70, chapter: 0, verse: 1 }, 'en')).toBe('Sirach Prologue 1');
  });
});
