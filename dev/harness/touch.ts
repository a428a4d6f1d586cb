import type { CDPSession } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** Drags one finger in a straight line, through Chromium's real input pipeline. */
export async function dragFinger(
  session: CDPSession,
  from: Point,
  to: Point,
  stepCount = 2
): Promise<void> {
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const point = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipes the feed without pausing. A negative `count` goes back. */
export async function swipeFeed(session: CDPSession, count: number): Promise<void> {
  const reach = 80 * Math.sign(count);
  for (let index = 0; index < Math.abs(count); index += 1) {
    await dragFinger(session, { x: 160, y: 260 + reach }, { x: 160, y: 260 - reach });
  }
}
