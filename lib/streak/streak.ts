import { addLocalDays, getMonday, type LocalDate } from '@/lib/dates/local-date';
import { getWeekPace, type Pace, type PaceChange } from './pace';

export const MONTHLY_GRACE_DAYS = 2;

export interface ReadingHistory {
  readDays: readonly LocalDate[];
  paceChanges: readonly PaceChange[];
}

export interface Streak {
  /** Consecutive weeks that count, including the current one once its pace is met. */
  weekCount: number;
  /** In the month that the current week draws on. */
  graceDaysLeft: number;
  /** True from the end of a streak until the next one starts. */
  wasReset: boolean;
  pace: Pace;
  readDayCount: number;
  week: { date: LocalDate; isRead: boolean }[];
}

/** A week draws on the month of its Sunday. Returns `YYYY-MM`. */
function getGraceMonth(monday: LocalDate): string {
  return addLocalDays(monday, 6).slice(0, 7);
}

function countReadDaysByMonday(readDays: Iterable<LocalDate>): Map<LocalDate, number> {
  const counts = new Map<LocalDate, number>();
  let monday = '';
  let sunday = '';
  // Sorted, so that the date arithmetic runs once for each week instead of each day.
  for (const date of [...readDays].sort()) {
    if (date > sunday) {
      monday = getMonday(date);
      sunday = addLocalDays(monday, 6);
    }
    counts.set(monday, (counts.get(monday) ?? 0) + 1);
  }
  return counts;
}

export function computeStreak(history: ReadingHistory, today: LocalDate): Streak {
  // A day recorded under a clock that ran fast waits until it arrives.
  const readDays = new Set(history.readDays.filter((date) => date <= today));
  const readDayCounts = countReadDaysByMonday(readDays);
  const currentMonday = getMonday(today);
  const [firstMonday = currentMonday] = readDayCounts.keys();

  const graceByMonth = new Map<string, number>();
  const getGraceLeft = (monday: LocalDate) =>
    graceByMonth.get(getGraceMonth(monday)) ?? MONTHLY_GRACE_DAYS;
  let weekCount = 0;
  let hasEverCounted = false;

  for (let monday = firstMonday; monday < currentMonday; monday = addLocalDays(monday, 7)) {
    const pace = getWeekPace(history.paceChanges, monday);
    const shortfall = Math.max(0, pace - (readDayCounts.get(monday) ?? 0));
    if (shortfall <= getGraceLeft(monday)) {
      graceByMonth.set(getGraceMonth(monday), getGraceLeft(monday) - shortfall);
      weekCount += 1;
      hasEverCounted = true;
    } else {
      weekCount = 0;
    }
  }

  const pace = getWeekPace(history.paceChanges, currentMonday);
  const readDayCount = readDayCounts.get(currentMonday) ?? 0;
  if (readDayCount >= pace) weekCount += 1;
  const dates = Array.from({ length: 7 }, (_, offset) => addLocalDays(currentMonday, offset));
  return {
    weekCount,
    graceDaysLeft: getGraceLeft(currentMonday),
    wasReset: hasEverCounted && weekCount === 0,
    pace,
    readDayCount,
    week: dates.map((date) => ({ date, isRead: readDays.has(date) })),
  };
}
