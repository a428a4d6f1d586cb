import type { SleepTimer } from '@/lib/settings/preferences';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns null for a timer that does not depend on the clock. */
export function getSleepDurationMs(timer: SleepTimer): number | null {
  return timer === 'off' || timer === 'chapter' ? null : Number(timer) * MILLISECONDS_PER_MINUTE;
}
