/**
 * Maps some 31,000 pages onto a native pager with a fixed number of slots.
 *
 * A slot only ever shows a page whose index is congruent to it modulo `SLOT_PERIOD`. Recentring
 * moves the pager by whole periods, so a position event names the same page whether it was sent
 * before or after the move. Late and repeated events therefore need no guard.
 */
export interface PagerWindow {
  pageCount: number;
  slotCount: number;
  pageIndex: number;
  /** The slot that shows `pageIndex`. */
  slot: number;
  /** The page index of each slot that has content. */
  mountedPages: ReadonlyMap<number, number>;
  /** True until the pager moves. Settling twice would unmount a slot that it has yet to leave. */
  isSettled: boolean;
}

const SLOT_PERIOD = 50;
// Pages mounted on each side of the current one. With one more at rest, a single swipe mounts none.
const MOVING_RADIUS = 2;
const RESTING_RADIUS = 3;

function roundToPeriod(distance: number): number {
  return SLOT_PERIOD * Math.round(distance / SLOT_PERIOD);
}

/** The slot nearest the middle, except that the first and last pages take the outermost slots. */
function findCentralSlot({ pageIndex, pageCount, slotCount }: PagerWindow): number {
  const offset = roundToPeriod(pageIndex - slotCount / 2);
  return pageIndex - Math.min(Math.max(offset, 0), pageCount - slotCount);
}

function mountNeighbors(window: PagerWindow, radius = RESTING_RADIUS): PagerWindow {
  const mountedPages = new Map(window.mountedPages);
  for (let distance = -radius; distance <= radius; distance += 1) {
    const slot = window.slot + distance;
    if (slot >= 0 && slot < window.slotCount) mountedPages.set(slot, window.pageIndex + distance);
  }
  return { ...window, mountedPages };
}

function centerWindow(window: PagerWindow): PagerWindow {
  return mountNeighbors({ ...window, slot: findCentralSlot(window), isSettled: true });
}

export function createWindow(pageIndex: number, pageCount: number): PagerWindow {
  // Congruent to pageCount, so that the last page falls in the last slot.
  const slotCount = Math.min(pageCount, 3 * SLOT_PERIOD + (pageCount % SLOT_PERIOD));
  return centerWindow({
    pageCount,
    slotCount,
    pageIndex,
    slot: 0,
    mountedPages: new Map(),
    isSettled: true,
  });
}

/** Applies a position event. It only mounts pages: unmounting during a swipe crashes Android. */
export function moveWindow(window: PagerWindow, slot: number): PagerWindow {
  if (slot === window.slot || slot < 0 || slot >= window.slotCount) return window;
  const distance = slot - window.slot;
  const pageIndex = window.pageIndex + distance - roundToPeriod(distance);
  return mountNeighbors({ ...window, slot, pageIndex, isSettled: false }, MOVING_RADIUS);
}

/**
 * Applies an idle event: unmounts distant pages and recentres. The old slot keeps its content,
 * because the pager reaches the new one asynchronously.
 */
export function settleWindow(window: PagerWindow): PagerWindow {
  return centerWindow(mountNeighbors({ ...window, mountedPages: new Map() }));
}
