import toKjv from '@/content/to-kjv.json';
import { convertToRefs, formatUsfmAddress } from '@/content/versification';
import { isKnownRef } from '@/lib/bible/canon';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { VerseLocation } from '@/lib/bible/verse';

function getChapterPart(usfmAddress: string): string | undefined {
  return usfmAddress.split(':')[0];
}

/**
 * Returns the KJV addresses whose text a translation puts in another chapter, and whose number it
 * does not reuse. Verse 1 always exists, even where its first words end the previous chapter.
 */
function findUnusedAddresses(mapping: Record<string, string[]>): Set<string> {
  const movedAddresses = Object.entries(mapping).flatMap(([ownAddress, kjvAddresses]) =>
    kjvAddresses.filter((address) => getChapterPart(address) !== getChapterPart(ownAddress))
  );
  return new Set(movedAddresses.filter((address) => !mapping[address] && !address.endsWith(':1')));
}

const UNUSED_ADDRESSES = new Map(
  Object.entries(toKjv).map(([id, mapping]) => [id, findUnusedAddresses(mapping)])
);

/** The server has no scripture, so a verse that a translation merely omits also passes. */
export function isKnownLocation(location: VerseLocation): boolean {
  const { translationId, book, chapter } = location;
  const { bookCount } = TRANSLATIONS[translationId];
  if (!Number.isInteger(book) || book < 1 || book > bookCount) return false;
  // Only the Catholic canon has prologues.
  if (chapter === 0 && bookCount === 66) return false;
  if (UNUSED_ADDRESSES.get(translationId)?.has(formatUsfmAddress(location))) return false;
  return convertToRefs(translationId, location).every(isKnownRef);
}
