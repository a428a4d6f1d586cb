import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { PagerHandle } from '@/services/feed/pager';
import { EndPage } from './EndPage';
import { VersePage } from './VersePage';

export function VersePager() {
  const pagerKey = useStore(useRuntime().feed.store, (state) => state.pagerKey);
  return <MountedPager key={pagerKey} />;
}

function MountedPager() {
  const { feed, device } = useRuntime();
  const { window, verses, command } = useStore(feed.store);
  const pagerRef = useRef<PagerHandle>(null);
  const [initialSlot] = useState(window.slot);
  // The current page paints first, and its neighbours follow in a background render.
  const hasNeighbors = useDeferredValue(verses.size > 1, false);

  useEffect(() => {
    if (command?.isAnimated) pagerRef.current?.setPage(command.slot);
    else if (command) pagerRef.current?.setPageWithoutAnimation(command.slot);
  }, [command]);

  function renderSlot(slot: number) {
    const pageIndex = window.mountedPages.get(slot);
    const isCurrent = slot === window.slot;
    if (pageIndex === undefined) return null;
    if (!hasNeighbors && !isCurrent && slot !== initialSlot) return null;
    if (pageIndex === window.pageCount - 1) return <EndPage isCurrent={isCurrent} />;
    const verse = verses.get(pageIndex);
    return verse ? <VersePage verse={verse} isCurrent={isCurrent} /> : null;
  }

  return (
    <device.Pager
      ref={pagerRef}
      slotCount={window.slotCount}
      initialSlot={initialSlot}
      renderSlot={renderSlot}
      onSlotChange={feed.handleSlotChange}
      onMoveStart={feed.handleMoveStart}
      onIdle={feed.handleIdle}
    />
  );
}
