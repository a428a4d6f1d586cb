import { createStore } from 'zustand/vanilla';
import type { Verse } from '@/lib/bible/verse';
import { createWindow, moveWindow, type PagerWindow, settleWindow } from '@/lib/feed/pager-window';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { Reading } from '@/services/reading/reading';
import { findNearbyVerse } from '@/services/reading/reading-state';

interface FeedState {
  /** The pager's React key. A new pager cannot deliver the events of the previous one. */
  pagerKey: number;
  window: PagerWindow;
  /** The verse of each mounted page, by page index. */
  verses: ReadonlyMap<number, Verse>;
  /** The latest move that the pager must make, once its target is rendered. */
  command: { slot: number; isAnimated: boolean } | null;
}

/** How long to wait for an idle event that may never come. */
const IDLE_TIMEOUT_MS = 1000;

/** Synchronizes the pager and the reading state, in both directions. */
export function createFeedController(reading: Reading, deviceStatus: DeviceStatusStore) {
  let isMoving = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let shownNavigationCount = 0;
  /** Set while the reading state has moved and the pager has yet to follow. */
  let targetIndex: number | undefined;

  /** Keeps the verse of a page that is still mounted after the loaded range has moved past it. */
  function collectVerses(window: PagerWindow, previousVerses?: FeedState['verses']) {
    const verses = new Map<number, Verse>();
    for (const index of window.mountedPages.values()) {
      const verse = previousVerses?.get(index) ?? findNearbyVerse(reading.store.getState(), index);
      if (verse) verses.set(index, verse);
    }
    return verses;
  }

  function createFeedState(pagerKey: number): FeedState {
    const { verse, bible, navigationCount } = reading.store.getState();
    shownNavigationCount = navigationCount;
    targetIndex = undefined;
    // The extra page is the end page.
    const window = createWindow(verse.index, bible.verseCount + 1);
    return { pagerKey, window, verses: collectVerses(window), command: null };
  }

  const store = createStore(() => createFeedState(0));

  function setWindow(window: PagerWindow, command = store.getState().command): void {
    store.setState({ window, command, verses: collectVerses(window, store.getState().verses) });
  }

  function turnPage(distance: number): void {
    const { slot, slotCount } = store.getState().window;
    if (slot + distance < 0 || slot + distance >= slotCount) return;
    store.setState({ command: { slot: slot + distance, isAnimated: true } });
  }

  /** Only a step to an adjacent verse is followed by turning the page. */
  function needsNewPager(): boolean {
    if (reading.store.getState().navigationCount !== shownNavigationCount) return true;
    return (
      targetIndex !== undefined && Math.abs(targetIndex - store.getState().window.pageIndex) > 1
    );
  }

  function startIdleTimeout(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleIdle, IDLE_TIMEOUT_MS);
  }

  function followReading(): void {
    const { window, pagerKey } = store.getState();
    if (targetIndex === window.pageIndex && !needsNewPager()) targetIndex = undefined;
    // In the background Android queues each new pager, and mounts them all on returning.
    if (targetIndex === undefined || !deviceStatus.getState().isForeground) return;
    if (isMoving) startIdleTimeout();
    else if (needsNewPager()) store.setState(createFeedState(pagerKey + 1));
    else turnPage(targetIndex - window.pageIndex);
  }

  function handleSlotChange(slot: number): void {
    const previousWindow = store.getState().window;
    const window = moveWindow(previousWindow, slot);
    if (window === previousWindow || needsNewPager()) return;
    if (window.pageIndex === previousWindow.pageIndex) {
      setWindow(window);
      return;
    }
    setWindow(window, null);
    // A page turn without a start event may have no idle event either.
    if (!isMoving) startIdleTimeout();
    targetIndex = undefined;
    const lastVerseIndex = window.pageCount - 2;
    void reading.stepToIndex(Math.min(window.pageIndex, lastVerseIndex));
  }

  function handleIdle(): void {
    clearTimeout(idleTimer);
    isMoving = false;
    followReading();
    const previousWindow = store.getState().window;
    // A page turn that is now under way ends with an idle event of its own.
    if (targetIndex !== undefined || previousWindow.isSettled) return;
    const window = settleWindow(previousWindow);
    const isRecentered = window.slot !== previousWindow.slot;
    setWindow(window, isRecentered ? { slot: window.slot, isAnimated: false } : null);
  }

  reading.store.subscribe((state, previous) => {
    if (state.verse !== previous.verse || state.navigationCount !== previous.navigationCount) {
      targetIndex = state.verse.index;
      followReading();
    } else if (state.nearbyVerses !== previous.nearbyVerses && !needsNewPager()) {
      setWindow(store.getState().window);
    }
  });

  deviceStatus.subscribe((status, previous) => {
    // No swipe lasts through a stay in the background, even if its idle event was lost.
    if (status.isForeground && !previous.isForeground) handleIdle();
  });

  return {
    store,
    turnPage,
    handleSlotChange,
    handleIdle,
    handleMoveStart(): void {
      isMoving = true;
      if (targetIndex === undefined) clearTimeout(idleTimer);
    },
    isMoving: () => isMoving,
  };
}
