import { findBookNumber, getBook } from '@/lib/bible/books';
import { formatRef, type Ref, type VerseAddress } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import toKjv from './to-kjv.json';

const MAPPINGS: Record<TranslationId, Record<string, string[]>> = toKjv;

/** Formats an address as the content lists do: "PSA 23:1". */
export function formatUsfmAddress({ book, chapter, verse }: VerseAddress): string {
  return `${getBook(book).code} ${chapter}:${verse}`;
}

export function parseUsfmAddress(usfmAddress: string): VerseAddress {
  const [code = '', chapter, verse] = usfmAddress.split(/[ :]/);
  const book = findBookNumber(code);
  if (book === undefined) throw new Error(`Unknown book code in address "${usfmAddress}"`);
  return { book, chapter: Number(chapter), verse: Number(verse) };
}

/** Returns the refs covered by `address`, which is in the translation's own numbering. */
export function convertToRefs(translationId: TranslationId, address: VerseAddress): Ref[] {
  const mappedAddresses = MAPPINGS[translationId][formatUsfmAddress(address)];
  return (mappedAddresses?.map(parseUsfmAddress) ?? [address]).map(formatRef);
}
