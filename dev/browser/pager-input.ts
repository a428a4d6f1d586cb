/** 1 is towards the next page, and -1 towards the previous one. */
type Direction = number;

interface PagerInputHandlers {
  onDrag(distancePx: number): void;
  /** A direction of 0 ends a drag on the same page. */
  onTurn(direction: Direction): void;
}

export const CURRENT_PAGE_SELECTOR = '[data-slot] > [tabindex="0"]';

const DRAG_START_PX = 6;
const SWIPE_PX = 40;
const WHEEL_GESTURE_GAP_MS = 120;
const WHEEL_NOTCH_PX = 100;
const KEY_DIRECTIONS: Record<string, Direction> = {
  ArrowDown: 1,
  PageDown: 1,
  ArrowUp: -1,
  PageUp: -1,
};

/** The current page's scroll view, if its text can still move in `direction`. */
function findScrollableText(viewport: HTMLElement, direction: Direction): Element | undefined {
  const scroller = viewport.querySelector(CURRENT_PAGE_SELECTOR);
  if (!scroller) return undefined;
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  const remainingPx = direction > 0 ? scrollHeight - clientHeight - scrollTop : scrollTop;
  return remainingPx > 1 ? scroller : undefined;
}

function scrollOrTurn(
  viewport: HTMLElement,
  { onTurn }: PagerInputHandlers,
  direction: Direction
): void {
  const text = findScrollableText(viewport, direction);
  if (text) text.scrollBy(0, direction * text.clientHeight * 0.8);
  else onTurn(direction);
}

function isUncovered(viewport: HTMLElement): boolean {
  const { x, y, width, height } = viewport.getBoundingClientRect();
  return viewport.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

function listenForTouches(
  viewport: HTMLElement,
  { onDrag, onTurn }: PagerInputHandlers,
  signal: AbortSignal
): void {
  let startY = 0;
  let owner: 'text' | 'pager' | undefined;
  const measureDistance = (event: TouchEvent) =>
    startY - (event.changedTouches[0]?.clientY ?? startY);

  function handleStart(event: TouchEvent): void {
    startY = event.changedTouches[0]?.clientY ?? 0;
    owner = undefined;
  }
  function handleMove(event: TouchEvent): void {
    const distance = measureDistance(event);
    if (Math.abs(distance) > DRAG_START_PX)
      owner ??= findScrollableText(viewport, distance) ? 'text' : 'pager';
    if (owner !== 'pager') return;
    if (event.cancelable) event.preventDefault();
    onDrag(distance);
  }
  function handleEnd(event: TouchEvent): void {
    const distance = measureDistance(event);
    if (owner === 'pager') onTurn(Math.abs(distance) > SWIPE_PX ? Math.sign(distance) : 0);
  }

  viewport.addEventListener('touchstart', handleStart, { signal, passive: true });
  viewport.addEventListener('touchmove', handleMove, { signal, passive: false });
  viewport.addEventListener('touchend', handleEnd, { signal });
  viewport.addEventListener('touchcancel', handleEnd, { signal });
}

/** A mouse drag turns the page as a swipe does. */
function listenForMouseDrags(
  viewport: HTMLElement,
  handlers: PagerInputHandlers,
  signal: AbortSignal
): void {
  function handlePress(press: MouseEvent): void {
    function handleRelease({ clientY }: MouseEvent): void {
      const distance = press.clientY - clientY;
      if (Math.abs(distance) > SWIPE_PX) scrollOrTurn(viewport, handlers, Math.sign(distance));
    }
    addEventListener('mouseup', handleRelease, { signal, once: true });
  }
  viewport.addEventListener('mousedown', handlePress, { signal });
}

/** One wheel gesture, with its inertia, either scrolls the text or turns one page. */
function listenForWheel(
  viewport: HTMLElement,
  { onTurn }: PagerInputHandlers,
  signal: AbortSignal
): void {
  let lastEventTime = Number.NEGATIVE_INFINITY;
  let lastDeltaY = 0;
  function handleWheel({ deltaY, timeStamp }: WheelEvent): void {
    if (deltaY === 0) return;
    // A mouse repeats one large delta for each notch, while a trackpad's deltas decay.
    const isNotch = deltaY === lastDeltaY && Math.abs(deltaY) >= WHEEL_NOTCH_PX;
    const isNewGesture = isNotch || timeStamp - lastEventTime > WHEEL_GESTURE_GAP_MS;
    lastEventTime = timeStamp;
    lastDeltaY = deltaY;
    if (isNewGesture && !findScrollableText(viewport, deltaY)) onTurn(Math.sign(deltaY));
  }
  viewport.addEventListener('wheel', handleWheel, { signal, passive: true });
}

function listenForKeys(
  viewport: HTMLElement,
  handlers: PagerInputHandlers,
  signal: AbortSignal
): void {
  function handleKey(event: KeyboardEvent): void {
    const direction = KEY_DIRECTIONS[event.key];
    if (!direction || !isUncovered(viewport)) return;
    event.preventDefault();
    scrollOrTurn(viewport, handlers, direction);
  }
  addEventListener('keydown', handleKey, { signal });
}

/** Turns drags, the wheel and arrow keys into page turns. A long verse scrolls to its end first. */
export function listenForPagerInput(
  viewport: HTMLElement,
  handlers: PagerInputHandlers
): () => void {
  const controller = new AbortController();
  listenForTouches(viewport, handlers, controller.signal);
  listenForMouseDrags(viewport, handlers, controller.signal);
  listenForWheel(viewport, handlers, controller.signal);
  listenForKeys(viewport, handlers, controller.signal);
  return () => controller.abort();
}
