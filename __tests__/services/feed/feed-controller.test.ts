import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { launchRuntime } from '@/__tests__/support/test-device';

const KJV_VERSE_COUNT = 31_102;

/** How many times the pager sends an event: 0 is a missing event, and 2 a repeated one. */
const sendCounts = fc.constantFrom(1, 1, 0, 2);
const bursts = fc.record({
  swipes: fc.array(
    fc.record({
      isReversed: fc.nat(5).map((value) => value === 0),
      startCount: sendCounts,
      scrollCount: sendCounts,
      isEchoDue: fc.boolean(),
    }),
    { minLength: 1, maxLength: 45, size: 'max' }
  ),
  direction: fc.constantFrom(1, -1),
  idleCount: sendCounts,
  echo: fc.constantFrom('prompt', 'late', 'missing'),
});
const scenarios = fc.record({
  start: fc.constantFrom(
    'Genesis 1:1',
    'Genesis 5:1',
    'Isaiah 40:1',
    'Revelation 18:1',
    'Revelation 22:21'
  ),
  bursts: fc.array(bursts, { minLength: 1, maxLength: 8 }),
});

/**
 * Plays swipes on a simulated native pager, and calls `checkSwipe` after each with the page that
 * the reader should be on and the slot that the pager really shows.
 */
async function playScenario({ start, bursts: burstList }, checkSwipe) {
  const runtime = await launchRuntime();
  await runtime.goToVerse(start);
  await new Promise(setImmediate);
  const { feed } = runtime;
  let { slot, pageIndex, slotCount } = feed.store.getState().window;
  let lateEchoSlot;
  let appliedCommand;

  for (const { swipes, direction, idleCount, echo } of burstList) {
    for (const { isReversed, startCount, scrollCount, isEchoDue } of swipes) {
      const step = isReversed ? -direction : direction;
      if (slot + step < 0 || slot + step >= slotCount) continue;
      const mountedSlots = [...feed.store.getState().window.mountedPages.keys()];
      slot += step;
      pageIndex += step;
      for (let count = 0; count < startCount; count += 1) feed.handleMoveStart();
      for (let count = 0; count < scrollCount; count += 1) feed.handleSlotChange(slot);
      if (isEchoDue && lateEchoSlot !== undefined) feed.handleSlotChange(lateEchoSlot);
      lateEchoSlot = undefined;
      feed.handleSlotChange(slot);
      await new Promise(setImmediate);
      checkSwipe({ runtime, slot, pageIndex, mountedSlots });
    }

    for (let count = 0; count < idleCount; count += 1) feed.handleIdle();
    // React batches the idle events, so the pager sees only the command that is left after them.
    const { command } = feed.store.getState();
    if (command && command !== appliedCommand) {
      appliedCommand = command;
      if (echo === 'late') lateEchoSlot = slot;
      slot = command.slot;
      if (echo === 'prompt') feed.handleSlotChange(slot);
    }
    checkSwipe({ runtime, slot, pageIndex, mountedSlots: [] });
  }
}

function assertForAnySwipes(checkSwipe) {
  return fc.assert(
    fc.asyncProperty(scenarios, (scenario) => playScenario(scenario, checkSwipe)),
    { numRuns: 60 }
  );
}

describe('with late, repeated and missing pager events', () => {
  it('counts every swipe exactly once', () =>
    assertForAnySwipes(({ runtime, pageIndex }) => {
      expect(runtime.reading.store.getState().verse.index).toBe(
        Math.min(pageIndex, KJV_VERSE_COUNT - 1)
      );
    }));

  it('always has the right page loaded in the slot on screen', () =>
    assertForAnySwipes(({ runtime, slot, pageIndex }) => {
      const { window, verses } = runtime.feed.store.getState();
      expect(window.mountedPages.get(slot)).toBe(pageIndex);
      expect(verses.has(pageIndex)).toBe(pageIndex < KJV_VERSE_COUNT);
    }));

  it('unmounts no page during a swipe', () =>
    assertForAnySwipes(({ runtime, mountedSlots }) => {
      const { mountedPages } = runtime.feed.store.getState().window;
      expect(mountedSlots.filter((slot) => !mountedPages.has(slot))).toEqual([]);
    }));

  it('catches up after a swipe that sent no position event', async () => {
    const { feed, getVerseLabel } = await launchRuntime();
    feed.handleSlotChange(2);
    expect(getVerseLabel()).toBe('Genesis 1:3');
  });
});

describe('when the verse changes from outside the pager', () => {
  afterEach(() => vi.useRealTimers());

  it('turns the page for the next verse', async () => {
    const { feed, reading } = await launchRuntime();
    await reading.stepToIndex(1);
    expect(feed.store.getState()).toMatchObject({
      pagerKey: 0,
      command: { slot: 1, isAnimated: true },
    });
  });

  it('mounts a new pager when the old one has fallen behind', async () => {
    const { feed, reading } = await launchRuntime();
    await reading.stepToIndex(1);
    await reading.stepToIndex(2);
    expect(feed.store.getState()).toMatchObject({ pagerKey: 1, window: { pageIndex: 2 } });
  });

  it('mounts no pager in the background, and one on returning', async () => {
    const { feed, reading, deviceStatus } = await launchRuntime();
    deviceStatus.setState({ isForeground: false });
    for (let index = 1; index <= 200; index += 1) await reading.stepToIndex(index);
    deviceStatus.setState({ isForeground: true });
    expect(feed.store.getState()).toMatchObject({ pagerKey: 1, window: { pageIndex: 200 } });
  });

  it('waits for idle before it replaces a moving pager', async () => {
    const { feed, goToVerse } = await launchRuntime();
    feed.handleMoveStart();
    await goToVerse('John 3:16');
    expect(feed.store.getState().pagerKey).toBe(0);
    feed.handleIdle();
    expect(feed.store.getState().pagerKey).toBe(1);
  });

  it('ignores the remaining events of the pager that it will replace', async () => {
    const { feed, goToVerse, getVerseLabel } = await launchRuntime();
    feed.handleMoveStart();
    await goToVerse('John 3:16');
    feed.handleSlotChange(1);
    expect(getVerseLabel()).toBe('John 3:16');
  });

  it('does not wait forever for a missing idle event', async () => {
    const { feed, goToVerse } = await launchRuntime();
    vi.useFakeTimers();
    feed.handleMoveStart();
    await goToVerse('John 3:16');
    vi.runOnlyPendingTimers();
    expect(feed.store.getState().pagerKey).toBe(1);
  });
});
