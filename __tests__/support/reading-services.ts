import { createStore } from 'zustand/vanilla';
import { createLibrary } from '@/services/bible/library';
import { prepareReaderDatabase } from '@/services/database/reader-database';
import { createReading } from '@/services/reading/reading';
import { loadReadingStore } from '@/services/reading/reading-state';
import { DEFAULT_DEVICE_STATE } from '@/services/storage/schema';
import { createWriteQueue } from '@/services/storage/write-queue';
import { loadReadingLog } from '@/services/streak/reading-log';
import { createTestOpener } from './sqlite';

/** The services of one device on real SQLite, at Genesis 1:1 in the KJV. */
export async function loadReadingServices() {
  const opener = createTestOpener();
  const library = createLibrary(opener, 'kjv');
  const writeQueue = createWriteQueue(console.error);
  const database = await prepareReaderDatabase(await opener.openReaderDatabase(), writeQueue);
  return {
    library,
    reading: createReading(library, await loadReadingStore(library, database)),
    readingLog: await loadReadingLog(database),
    deviceStore: createStore(() => DEFAULT_DEVICE_STATE),
    deviceStatus: createStore(() => ({ isOnline: false, isForeground: true })),
  };
}
