import { parseISO } from 'date-fns/parseISO';
import { selectDailyRef } from '@/lib/daily/daily-verse';
import { addLocalDays, formatLocalDate } from '@/lib/dates/local-date';
import type { WidgetContent, WidgetVerse } from './widget-publisher';

interface TimelineEntry {
  /** A local midnight. */
  date: Date;
  verse?: WidgetVerse;
}

const DAY_COUNT = 60;

/** Starts today. The last entry has no verse, so that an outdated one is never shown as today's. */
export async function buildTimeline({ loadVerse }: WidgetContent): Promise<TimelineEntry[]> {
  const today = formatLocalDate(Date.now());
  const entries: TimelineEntry[] = [];
  // Sequential, so that a query from the feed never waits behind all of these.
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const localDate = addLocalDays(today, dayIndex);
    entries.push({ date: parseISO(localDate), verse: await loadVerse(selectDailyRef(localDate)) });
  }
  return [...entries, { date: parseISO(addLocalDays(today, DAY_COUNT)) }];
}
