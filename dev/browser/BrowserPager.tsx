import { type CSSProperties, type UIEvent, useEffect, useImperativeHandle, useRef } from 'react';
import type { PagerHandle, PagerProps } from '@/services/feed/pager';
import { DURATIONS_MS } from '@/theme/tokens';
import { listenForPagerInput } from './pager-input';

type TrackOptions = Omit<PagerProps, 'ref' | 'renderSlot'>;

const VIEWPORT_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  position: 'relative',
  overflow: 'hidden',
  userSelect: 'none',
};
const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  display: 'flex',
};

/** Only the track moves. A browser also scrolls the viewport, as when it finds text in a page. */
function resetScroll({ currentTarget }: UIEvent): void {
  currentTarget.scrollTop = 0;
}

function formatTransform(slot: number, dragPx = 0): string {
  return `translateY(calc(${-100 * slot}% - ${dragPx}px))`;
}

/** Moves `track` between slots, and sends the events that a native pager would. */
function controlTrack(
  track: HTMLElement,
  { slotCount, initialSlot, onSlotChange, onMoveStart, onIdle }: TrackOptions
) {
  const durationMs = matchMedia('(prefers-reduced-motion: reduce)').matches
    ? 0
    : DURATIONS_MS.normal;
  let currentSlot = initialSlot;
  let idleTimer: number | undefined;

  function moveTrack(slot: number, transitionMs: number, dragPx = 0): void {
    currentSlot = Math.min(Math.max(slot, 0), slotCount - 1);
    track.style.transition = `transform ${transitionMs}ms cubic-bezier(0.2, 0.8, 0.2, 1)`;
    track.style.transform = formatTransform(currentSlot, dragPx);
    onSlotChange(currentSlot);
  }

  function startMove(): void {
    clearTimeout(idleTimer);
    onMoveStart();
  }

  function setPage(slot: number): void {
    startMove();
    moveTrack(slot, durationMs);
    idleTimer = window.setTimeout(onIdle, durationMs);
  }

  return {
    setPage,
    setPageWithoutAnimation: (slot: number) => moveTrack(slot, 0),
    onTurn: (direction: number) => setPage(currentSlot + direction),
    onDrag(distancePx: number): void {
      startMove();
      moveTrack(currentSlot, 0, distancePx);
    },
  };
}

/** Replaces react-native-pager-view, which has no web build. */
export function BrowserPager({
  ref,
  renderSlot,
  slotCount,
  initialSlot,
  onSlotChange,
  onMoveStart,
  onIdle,
}: PagerProps) {
  const viewportRef = useRef<HTMLDivElement>(null);
  const trackRef = useRef<HTMLDivElement>(null);
  const controlRef = useRef<PagerHandle>(null);

  useEffect(() => {
    if (!viewportRef.current || !trackRef.current) return;
    const control = controlTrack(trackRef.current, {
      slotCount,
      initialSlot,
      onSlotChange,
      onMoveStart,
      onIdle,
    });
    controlRef.current = control;
    return listenForPagerInput(viewportRef.current, control);
  }, [slotCount, initialSlot, onSlotChange, onMoveStart, onIdle]);

  useImperativeHandle(ref, () => ({
    setPage: (slot) => controlRef.current?.setPage(slot),
    setPageWithoutAnimation: (slot) => controlRef.current?.setPageWithoutAnimation(slot),
  }));

  const slots = Array.from({ length: slotCount }, (_, slot) => ({
    slot,
    content: renderSlot(slot),
  }));
  return (
    <div ref={viewportRef} data-testid="pager" style={VIEWPORT_STYLE} onScroll={resetScroll}>
      <div ref={trackRef} style={{ ...LAYER_STYLE, transform: formatTransform(initialSlot) }}>
        {slots
          .filter(({ content }) => content)
          .map(({ slot, content }) => (
            <div key={slot} data-slot={slot} style={{ ...LAYER_STYLE, top: `${100 * slot}%` }}>
              {content}
            </div>
          ))}
      </div>
    </div>
  );
}
