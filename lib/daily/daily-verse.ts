import type { Ref } from '@/lib/bible/ref';
import { DAILY_REFS } from './daily-refs';

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * How far each day advances through DAILY_REFS. It is coprime with the list's length, so every ref
 * comes up once per cycle, and longer than any book's run, so consecutive days differ in book.
 */
const DAILY_STRIDE = 151;

/** Returns the verse of `localDate` (YYYY-MM-DD), which is the same for every reader. */
export function selectDailyRef(localDate: string): Ref {
  const dayNumber = Date.parse(`${localDate}T00:00:00Z`) / MILLISECONDS_PER_DAY;
  const ref = DAILY_REFS.at((dayNumber * DAILY_STRIDE) % DAILY_REFS.length);
  if (Number.isNaN(dayNumber) || !ref) {
    throw new RangeError(`localDate must be YYYY-MM-DD, got "${localDate}"`);
  }
  return ref;
}
