import { createStore, type StoreApi } from 'zustand/vanilla';
import { pickLocation, type Verse } from '@/lib/bible/verse';
import type { JumpOrigin } from '@/lib/bible/verse-link';
import type { Bible } from '@/services/bible/bible';
import type { Library } from '@/services/bible/library';
import type { ReaderDatabase } from '@/services/database/reader-database';
import { loadPosition, type ReadingPosition, savePosition } from './stored-position';

export interface LoadedVerses {
  bible: Bible;
  /** The verse on screen. */
  verse: Verse;
  /** Consecutive verses around `verse`, loaded ahead so that a swipe never waits for a query. */
  nearbyVerses: readonly Verse[];
}

export interface ReadingState extends LoadedVerses {
  position: ReadingPosition;
  /** Set while `verse` is on a jump, during which `position` stays where it was. */
  jumpOrigin: JumpOrigin | null;
  /** Incremented whenever `verse` is opened directly instead of reached step by step. */
  navigationCount: number;
  /** Incremented by each jump, which brings the feed to the front. */
  jumpCount: number;
}

export type ReadingStore = StoreApi<ReadingState>;

const LOAD_RADIUS = 48;
const RELOAD_MARGIN = 24;

export function findNearbyVerse({ nearbyVerses }: LoadedVerses, index: number): Verse | undefined {
  return nearbyVerses[index - (nearbyVerses[0]?.index ?? 0)];
}

export function loadNearbyVerses(bible: Bible, index: number): Promise<Verse[]> {
  return bible.loadVerses(index - LOAD_RADIUS, index + LOAD_RADIUS);
}

/** Whether enough verses are loaded on both sides of `index`. */
export function hasLoadedMargin(loaded: LoadedVerses, index: number): boolean {
  const firstIndex = Math.max(index - RELOAD_MARGIN, 0);
  const lastIndex = Math.min(index + RELOAD_MARGIN, loaded.bible.verseCount - 1);
  return Boolean(findNearbyVerse(loaded, firstIndex) && findNearbyVerse(loaded, lastIndex));
}

/** Has no neighbours yet, so that showing `verse` waits for no further query. */
export async function prepareVerse(library: Library, verse: Verse): Promise<LoadedVerses> {
  return { bible: await library.getBible(verse.translationId), verse, nearbyVerses: [verse] };
}

/** Restores the reading state, and saves each later change of it. */
export async function loadReadingStore(
  library: Library,
  database: ReaderDatabase
): Promise<ReadingStore> {
  const translationId = library.defaultTranslationId;
  const { position, jump } = (await loadPosition(database)) ?? {
    position: { translationId, book: 1, chapter: 1, verse: 1, readAt: null },
    jump: null,
  };
  const loadedVerses = await prepareVerse(library, await library.resolveLocation(jump ?? position));
  const store = createStore<ReadingState>(() => ({
    ...loadedVerses,
    position,
    jumpOrigin: jump?.origin ?? null,
    navigationCount: 0,
    jumpCount: 0,
  }));

  store.subscribe((state, previous) => {
    if (
      state.verse === previous.verse &&
      state.position === previous.position &&
      state.jumpOrigin === previous.jumpOrigin
    )
      return;
    savePosition(database, {
      position: state.position,
      jump: state.jumpOrigin && { ...pickLocation(state.verse), origin: state.jumpOrigin },
    });
  });
  return store;
}
