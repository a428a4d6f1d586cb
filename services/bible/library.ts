import { cacheResult } from '@/lib/async/cache-result';
import { BOOKS } from '@/lib/bible/books';
import { isKnownRef } from '@/lib/bible/canon';
import type { Ref } from '@/lib/bible/ref';
import { TRANSLATIONS, type TranslationId } from '@/lib/bible/translations';
import type { Verse, VerseLocation } from '@/lib/bible/verse';
import type { DatabaseOpener } from '@/services/database/sql-database';
import { type Bible, openBible } from './bible';

export type Library = ReturnType<typeof createLibrary>;

/** Together these have a verse for every ref. */
const COMPLETE_TRANSLATION_IDS: readonly TranslationId[] = ['kjv', 'cpdv'];

/** Opens the bundled translations on demand, and finds verses across them. */
export function createLibrary(opener: DatabaseOpener, defaultTranslationId: TranslationId) {
  const translationIds = opener.bundledTranslationIds;
  const bibleLoaders = new Map<TranslationId, () => Promise<Bible>>();

  function getBible(translationId: TranslationId): Promise<Bible> {
    const loadBible =
      bibleLoaders.get(translationId) ??
      cacheResult(async () =>
        openBible(translationId, await opener.openBibleDatabase(translationId))
      );
    bibleLoaders.set(translationId, loadBible);
    return loadBible();
  }

  /**
   * Returns the verse at a stored or synced location. If this build lacks it, falls back to the
   * default translation, the start of the chapter, and the first verse.
   */
  async function resolveLocation(location: VerseLocation): Promise<Verse> {
    const isBundled = translationIds.includes(location.translationId);
    const bible = await getBible(isBundled ? location.translationId : defaultTranslationId);
    const exactVerse = await bible.findByAddress(location);
    if (exactVerse) return exactVerse;
    const index = bible.findChapter(location)?.firstIndex ?? 0;
    const [verse] = await bible.loadVerses(index, index);
    if (!verse)
      throw new Error(`Translation ${bible.translationId} has no verse at index ${index}`);
    return verse;
  }

  /** Returns the same verse in another translation, or else the next in the source's order. */
  async function convertVerse(
    verse: Verse,
    translationId: TranslationId
  ): Promise<{ verse: Verse; isExact: boolean }> {
    if (verse.translationId === translationId) return { verse, isExact: true };
    const target = await getBible(translationId);
    for (const ref of new Set([verse.ref, ...verse.refs])) {
      const match = await target.findByRef(ref);
      if (match) return { verse: match, isExact: true };
    }

    const source = await getBible(verse.translationId);
    const maxRefBook = TRANSLATIONS[translationId].bookCount === 66 ? 66 : BOOKS.length;
    const nextVerse = await source.findNextVerse(verse.index, maxRefBook);
    if (!nextVerse) throw new Error(`Translation ${translationId} has no verse after ${verse.ref}`);
    return { ...(await convertVerse(nextVerse, translationId)), isExact: false };
  }

  /** Looks in `preferredId`, then at `origin`, and then in the translations that have every verse. */
  async function findVerse(
    ref: Ref,
    preferredId: TranslationId,
    origin?: VerseLocation
  ): Promise<Verse | undefined> {
    if (!isKnownRef(ref)) return undefined;
    for (const translationId of new Set([
      preferredId,
      origin?.translationId,
      ...COMPLETE_TRANSLATION_IDS,
    ])) {
      if (!translationId || !translationIds.includes(translationId)) continue;
      if (translationId === origin?.translationId) return resolveLocation(origin);
      const verse = await (await getBible(translationId)).findByRef(ref);
      if (verse) return verse;
    }
    return undefined;
  }

  return {
    translationIds,
    defaultTranslationId,
    getBible,
    resolveLocation,
    convertVerse,
    findVerse,
  };
}
