import { createStore } from 'zustand/vanilla';
import { createWindow, moveWindow, type PagerWindow, settleWindow } from '@/lib/feed/pager-window';
import type { Reading } from '@/services/reading/reading';
import type { VerseView } from '@/services/reading/reading-state';

interface FeedState {
  /** The pager's React key. A new pager cannot deliver the events of the previous one. */
  pagerKey: number;
  window: PagerWindow;
  /** The verses of this pager, which lag behind the reading state while a jump waits for idle. */
  view: VerseView;
  /** The latest move that the pager must make, once its target is rendered. */
  command: { slot: number; isAnimated: boolean } | null;
}

export type FeedController = ReturnType<typeof createFeedController>;

/** How long a change of verse waits for an idle event that may never come. */
const IDLE_TIMEOUT_MS = 1000;

/** Keeps the pager and the reading state in step, whichever of them moves. */
export function createFeedController(reading: Reading) {
  let isMoving = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let shownNavigationCount = 0;

  function createFeedState(pagerKey: number): FeedState {
    const view = reading.store.getState();
    shownNavigationCount = view.navigationCount;
    // The extra page is the end page.
    const window = createWindow(view.verse.index, view.bible.verseCount + 1);
    return { pagerKey, window, view, command: null };
  }

  const store = createStore(() => createFeedState(0));

  /** Pages from the pager to the reading state's verse. Infinite after a direct navigation. */
  function measureLag(): number {
    const { verse, bible, navigationCount } = reading.store.getState();
    if (navigationCount !== shownNavigationCount) return Number.POSITIVE_INFINITY;
    return verse.index - Math.min(store.getState().window.pageIndex, bible.verseCount - 1);
  }

  function turnPage(distance: number): void {
    const { slot, slotCount } = store.getState().window;
    if (slot + distance < 0 || slot + distance >= slotCount) return;
    store.setState({ command: { slot: slot + distance, isAnimated: true } });
  }

  function followReading(): void {
    clearTimeout(idleTimer);
    const lag = measureLag();
    if (lag === 0) return;
    if (isMoving) idleTimer = setTimeout(handleIdle, IDLE_TIMEOUT_MS);
    else if (Math.abs(lag) === 1)
      turnPage(reading.store.getState().verse.index - store.getState().window.pageIndex);
    else store.setState(createFeedState(store.getState().pagerKey + 1));
  }

  function handleSlotChange(slot: number): void {
    if (Math.abs(measureLag()) > 1) return;
    const previousWindow = store.getState().window;
    const window = moveWindow(previousWindow, slot);
    if (window === previousWindow) return;
    store.setState({ window });
    if (window.pageIndex === previousWindow.pageIndex) return;
    void reading.stepToIndex(Math.min(window.pageIndex, window.pageCount - 2));
  }

  function handleIdle(): void {
    isMoving = false;
    const previousWindow = store.getState().window;
    const window = settleWindow(previousWindow);
    const command =
      window.slot === previousWindow.slot ? null : { slot: window.slot, isAnimated: false };
    store.setState({ window, command });
    followReading();
  }

  reading.store.subscribe((state, previous) => {
    if (
      state.navigationCount === shownNavigationCount &&
      state.nearbyVerses !== previous.nearbyVerses
    ) {
      store.setState({ view: state });
    }
    if (state.verse !== previous.verse || state.navigationCount !== previous.navigationCount)
      followReading();
  });

  return {
    store,
    turnPage,
    handleSlotChange,
    handleIdle,
    handleMoveStart(): void {
      isMoving = true;
    },
    isMoving: () => isMoving,
  };
}
