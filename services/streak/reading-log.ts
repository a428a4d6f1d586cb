import { createStore } from 'zustand/vanilla';
import { formatLocalDate, type LocalDate } from '@/lib/dates/local-date';
import type { Pace, PaceChange } from '@/lib/streak/pace';
import type { ReadingHistory } from '@/lib/streak/streak';
import type { ReaderDatabase } from '@/services/database/reader-database';

export type ReadingLog = Awaited<ReturnType<typeof loadReadingLog>>;

/** The read days and pace changes from which the streak is computed. */
export async function loadReadingLog(database: ReaderDatabase) {
  const [dayRows, paceChanges] = await Promise.all([
    database.readTable<[LocalDate, number]>('read_day', 'json_array(date, verses_read)'),
    database.readTable<PaceChange>('pace_change', "json_object('date', date, 'pace', pace)"),
  ]);
  const verseCounts = new Map(dayRows);
  const store = createStore<ReadingHistory>(() => ({
    readDays: [...verseCounts.keys()],
    paceChanges,
  }));

  return {
    store,

    recordVerseRead(): void {
      const date = formatLocalDate(Date.now());
      const verseCount = (verseCounts.get(date) ?? 0) + 1;
      verseCounts.set(date, verseCount);
      if (verseCount === 1) store.setState({ readDays: [...verseCounts.keys()] });
      database.queueWrite(
        `read_day/${date}`,
        'REPLACE INTO read_day (date, verses_read) VALUES (?, ?)',
        [date, verseCount]
      );
    },

    changePace(pace: Pace): void {
      const date = formatLocalDate(Date.now());
      const changes = [...store.getState().paceChanges, { date, pace }];
      store.setState({ paceChanges: changes });
      database.queueWrite(
        `pace_change/${changes.length}`,
        'REPLACE INTO pace_change (id, date, pace) VALUES (?, ?, ?)',
        [changes.length, date, pace]
      );
    },
  };
}
