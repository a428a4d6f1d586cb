import { Mutex } from 'async-mutex';
import type { TranslationId } from '@/lib/bible/translations';
import { pickLocation, type Verse, type VerseLocation } from '@/lib/bible/verse';
import type { JumpOrigin } from '@/lib/bible/verse-link';
import type { Library } from '@/services/bible/library';
import {
  findNearbyVerse,
  hasLoadedMargin,
  type LoadedVerses,
  loadNearbyVerses,
  prepareVerse,
  type ReadingState,
  type ReadingStore,
} from './reading-state';
import type { ReadingPosition } from './stored-position';

export type Reading = ReturnType<typeof createReading>;

function stampPosition(location: VerseLocation): ReadingPosition {
  return { ...pickLocation(location), readAt: Date.now() };
}

/** The only writer of the verse on screen and of the reading position. */
export function createReading(library: Library, store: ReadingStore) {
  const mutex = new Mutex();
  /** The target of a step that ran ahead of the loaded verses. */
  let pendingIndex: number | undefined;

  function showVerse(loaded: LoadedVerses, changes: Partial<ReadingState>): void {
    pendingIndex = undefined;
    store.setState({
      ...loaded,
      ...changes,
      navigationCount: store.getState().navigationCount + 1,
    });
    void mutex.runExclusive(reloadNearbyVerses);
  }

  function applyStep(index: number): void {
    const state = store.getState();
    const verse = findNearbyVerse(state, index);
    pendingIndex = verse ? undefined : index;
    if (!verse || index === state.verse.index) return;
    store.setState(state.jumpOrigin ? { verse } : { verse, position: stampPosition(verse) });
  }

  async function reloadNearbyVerses(): Promise<void> {
    const state = store.getState();
    const index = pendingIndex ?? state.verse.index;
    if (hasLoadedMargin(state, index)) return;
    store.setState({ nearbyVerses: await loadNearbyVerses(state.bible, index) });
    if (pendingIndex !== undefined) applyStep(pendingIndex);
  }

  void mutex.runExclusive(reloadNearbyVerses);

  return {
    store,

    /** Reads on to a verse of the same translation. A loaded verse is shown synchronously. */
    async stepToIndex(index: number): Promise<void> {
      if (index < 0 || index >= store.getState().bible.verseCount) return;
      applyStep(index);
      if (!hasLoadedMargin(store.getState(), index)) await mutex.runExclusive(reloadNearbyVerses);
    },

    /** Makes `location` the reading position, and ends any jump. */
    goToLocation: (location: VerseLocation) =>
      mutex.runExclusive(async () => {
        const loaded = await prepareVerse(library, await library.resolveLocation(location));
        showVerse(loaded, { position: stampPosition(loaded.verse), jumpOrigin: null });
      }),

    /** Shows `verse` without moving the reading position. */
    jumpToVerse: (verse: Verse, jumpOrigin: JumpOrigin) =>
      mutex.runExclusive(async () => {
        const loaded = await prepareVerse(library, verse);
        showVerse(loaded, { jumpOrigin, jumpCount: store.getState().jumpCount + 1 });
      }),

    returnFromJump: () =>
      mutex.runExclusive(async () => {
        const verse = await library.resolveLocation(store.getState().position);
        showVerse(await prepareVerse(library, verse), { jumpOrigin: null });
      }),

    /** Makes the verse on screen the newest reading position, and ends any jump. */
    keepCurrentVerse(): void {
      store.setState({ position: stampPosition(store.getState().verse), jumpOrigin: null });
    },

    /** Marks the position as not read on this device, so that it is not pushed to an account. */
    clearReadAt(): void {
      store.setState(({ position }) => ({ position: { ...position, readAt: null } }));
    },

    /**
     * Moves to a position from another device without stamping it. Resolves to false, and changes
     * nothing, if `canApply` returns false once the verse is loaded.
     */
    applySyncedPosition: (location: VerseLocation, canApply: () => boolean) =>
      mutex.runExclusive(async () => {
        const loaded = await prepareVerse(library, await library.resolveLocation(location));
        if (!canApply()) return false;
        showVerse(loaded, { position: { ...pickLocation(loaded.verse), readAt: null } });
        return true;
      }),

    /**
     * Keeps the verse, or else moves to the next one that the translation has. `isReading` says
     * whether the switch counts as reading, as it does in the feed.
     */
    switchTranslation: (translationId: TranslationId, { isReading }: { isReading: boolean }) =>
      mutex.runExclusive(async () => {
        const { verse, position, jumpOrigin } = store.getState();
        const convertedVerse = await library.convertVerse(verse, translationId);
        const convertedPosition = jumpOrigin
          ? await library.convertVerse(await library.resolveLocation(position), translationId)
          : convertedVerse;
        const readAt = isReading && !jumpOrigin ? Date.now() : position.readAt;
        const loaded = await prepareVerse(library, convertedVerse.verse);
        showVerse(loaded, {
          position: { ...pickLocation(convertedPosition.verse), readAt },
          jumpOrigin,
        });
        return convertedVerse;
      }),
  };
}
