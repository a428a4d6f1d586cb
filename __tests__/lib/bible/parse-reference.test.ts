import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOOKS, getBook } from '@/lib/bible/books';
import { parseReference, searchBooks } from '@/lib/bible/parse-reference';
import { formatVerseLabel } from '@/lib/bible/ref';
import { LANGUAGES } from '@/lib/text/language';

const BOOK_NUMBERS = BOOKS.slice(0, 73).map((_, index) => index + 1);

function parseToUsfm(input, language = 'en') {
  const { book, chapter, verse } = parseReference(input, language);
  const numbers = [chapter, verse].filter((number) => number !== undefined);
  return `${getBook(book).code} ${numbers.join(':')}`.trim();
}

describe('parseReference', () => {
  it.each([
    'John 3:16',
    'jn 3 16',
    'jn3.16',
    ' JOHN  3 : 16 ',
    'Juan 3,16',
    'Jean 3, 16',
    'john 3;16',
    'John 3v16',
    'John chapter 3 verse 16',
    'John ch. 3, v. 16',
    'Juan capítulo 3 versículo 16',
    'John 3:16-18',
    'John 3:16–4:2',
    'John 3:16,18',
    'John 3:16a',
    'John 3:16 KJV',
    '(John 3:16, NIV)',
    '— John\u00a03:16',
    'St. John 3:16',
    'S. Juan 3:16 RVR1960',
    'The Gospel according to John 3:16',
    'Évangile selon saint Jean 3.16',
    'John ３：１６',
  ])('reads %j as John 3:16', (input) => {
    expect(parseReference(input, 'en')).toEqual({ book: 43, chapter: 3, verse: 16 });
  });

  it.each([
    '1 cor 13',
    '1cor13',
    'I Cor. 13',
    '1st Corinthians 13',
    'First Corinthians 13',
    '1. Co 13',
    'Primera de Corintios 13',
    '1ª Corintios 13',
    '1ra carta a los Corintios 13',
    '1ère épître aux Corinthiens 13',
    'The 1st letter to the Corinthians 13',
    '1 cor 13 rv1909',
  ])('reads %j as 1 Corinthians 13', (input) => {
    expect(parseReference(input, 'en')).toEqual({ book: 46, chapter: 13 });
  });

  it.each([
    ['I John', '1JN'],
    ['genesis kjv', 'GEN'],
    ['Psaume 23', 'PSA 23'],
    ['Ps. 23:1-4', 'PSA 23:1'],
    ['Matthew 5-7', 'MAT 5'],
    ['Song of Songs', 'SNG'],
    ['Cantar de los Cantares 2', 'SNG 2'],
    ['San Mateo 5', 'MAT 5'],
    ['Apoc 1', 'REV 1'],
    ['Revelations 21', 'REV 21'],
    ['Is 40', 'ISA 40'],
    ['I Sa 3', '1SA 3'],
    ['II Ch 7:14', '2CH 7:14'],
    ['1 the 5', '1TH 5'],
    ['1Re 19', '1KI 19'],
    ['de 6', 'DEU 6'],
    ['phil 4', 'PHP 4'],
    ['Sirach 0:1', 'SIR 0:1'],
    ['3 Kings 19', '1KI 19'],
    ['2 Paralipomenon 7', '2CH 7'],
    ['Ecclesiasticus 2', 'SIR 2'],
    ['Isaias 53', 'ISA 53'],
    ['Jude 3', 'JUD 1:3'],
    ['Jude 1:3', 'JUD 1:3'],
    ['3 John 14', '3JN 1:14'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseToUsfm(input)).toBe(expected);
  });

  it.each([
    ['genesis', 'es', 'GEN'],
    ['Es 4', 'en', 'EST 4'],
    ['Es 4', 'fr', 'ISA 4'],
    ['Jc 2', 'es', 'JDG 2'],
    ['Jc 2', 'fr', 'JAS 2'],
    ['He 11', 'es', 'HEB 11'],
  ])('reads %j in %s as %s', (input, language, expected) => {
    expect(parseToUsfm(input, language)).toBe(expected);
  });

  it.each(['', ' ', '3:16', '1', 'j 3', 'hezekiah 1', '4 John', 'kjv', '???', 'Иоанна 3'])(
    'cannot read %j',
    (input) => {
      expect(parseReference(input, 'en')).toBeUndefined();
    }
  );

  it.each(LANGUAGES)(
    'inverts formatVerseLabel in every language when %s is preferred',
    (preferred) => {
      for (const book of BOOK_NUMBERS) {
        const address = { book, chapter: 1, verse: 2 };
        for (const language of LANGUAGES) {
          expect(parseReference(formatVerseLabel(address, language), preferred)).toEqual(address);
        }
      }
    }
  );

  it('returns a selectable book or undefined for any input', () => {
    fc.assert(
      fc.property(fc.string(), (input) => {
        expect([undefined, ...BOOK_NUMBERS]).toContain(parseReference(input, 'en')?.book);
      })
    );
  });
});

describe('searchBooks', () => {
  it('lists every book in order for blank input', () => {
    expect(searchBooks(' ', 'fr')).toEqual(BOOK_NUMBERS);
  });

  it.each([
    ['john', ['JHN', '1JN', '2JN', '3JN']],
    ['cor', ['1CO', '2CO']],
    ['phil', ['PHP', 'PHM']],
    ['2 tim 1:', ['2TI']],
    ['song of', ['SNG']],
    ['xyz', []],
    ['???', []],
  ])('matches %j to %j', (input, expectedCodes) => {
    expect(searchBooks(input, 'en').map((book) => getBook(book).code)).toEqual(expectedCodes);
  });

  it.each(LANGUAGES)('keeps a book listed at every keystroke of its name in %s', (language) => {
    for (const book of BOOK_NUMBERS) {
      const name = getBook(book)[language];
      for (let length = 1; length <= name.length; length++) {
        expect(searchBooks(name.slice(0, length), language), name.slice(0, length)).toContain(book);
      }
    }
  });
});
