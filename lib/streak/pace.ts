import { addLocalDays, type LocalDate } from '@/lib/dates/local-date';

/** Read days that a week needs. */
export const PACES = [3, 5, 7] as const;
export type Pace = (typeof PACES)[number];
export const DEFAULT_PACE: Pace = 3;

export interface PaceChange {
  date: LocalDate;
  pace: Pace;
}

/**
 * A lower pace applies at once and a higher one from the next Monday, so a week needs the lowest
 * pace in force during it. `changes` is in the order in which they were made.
 */
export function getWeekPace(changes: readonly PaceChange[], monday: LocalDate): Pace {
  const sunday = addLocalDays(monday, 6);
  const openingChange = changes.findLast(({ date }) => date < monday) ?? changes[0];
  let weekPace = openingChange?.pace ?? DEFAULT_PACE;
  for (const { date, pace } of changes) {
    if (date >= monday && date <= sunday && pace < weekPace) weekPace = pace;
  }
  return weekPace;
}
