import { findBookNumber } from '@/lib/bible/books';

/** The Markdown pages' book codes that are not a USFM code in lower case. */
const USFM_CODES: Record<string, string> = {
  sa1: '1SA',
  sa2: '2SA',
  kg1: '1KI',
  kg2: '2KI',
  ch1: '1CH',
  ch2: '2CH',
  sol: 'SNG',
  eze: 'EZK',
  joe: 'JOL',
  nah: 'NAM',
  zac: 'ZEC',
  mar: 'MRK',
  joh: 'JHN',
  co1: '1CO',
  co2: '2CO',
  phi: 'PHP',
  th1: '1TH',
  th2: '2TH',
  ti1: '1TI',
  ti2: '2TI',
  plm: 'PHM',
  jam: 'JAS',
  pe1: '1PE',
  pe2: '2PE',
  jo1: '1JN',
  jo2: '2JN',
  jo3: '3JN',
  jde: 'JUD',
};

/** Returns the book number of a code such as "kg1" or "Kg1". */
export function findBookByPageCode(pageCode: string): number | undefined {
  return findBookNumber(USFM_CODES[pageCode.toLowerCase()] ?? pageCode.toUpperCase());
}
