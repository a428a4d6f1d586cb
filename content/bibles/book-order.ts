import { BOOKS } from '@/lib/bible/books';

const BOOK_CODES = BOOKS.map((book) => book.code);

function sliceBookCodes(firstCode: string, lastCode: string): string[] {
  return BOOK_CODES.slice(BOOK_CODES.indexOf(firstCode), BOOK_CODES.indexOf(lastCode) + 1);
}

/** USFM book codes in reading order. */
export const BOOK_ORDERS = {
  kjv: sliceBookCodes('GEN', 'REV'),
  vulgate: [
    ...sliceBookCodes('GEN', 'NEH'),
    'TOB',
    'JDT',
    ...sliceBookCodes('EST', 'SNG'),
    'WIS',
    'SIR',
    ...sliceBookCodes('ISA', 'LAM'),
    'BAR',
    ...sliceBookCodes('EZK', 'MAL'),
    '1MA',
    '2MA',
    ...sliceBookCodes('MAT', 'REV'),
  ],
};

export type BookOrder = keyof typeof BOOK_ORDERS;
