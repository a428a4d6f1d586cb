import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { BUNDLED_TRANSLATION_IDS, getBibleAsset } from '@/services/database/bible-assets';
import {
  DatabaseInUseError,
  type DatabaseOpener,
  type SqlDatabase,
} from '@/services/database/sql-database';

declare global {
  interface Window {
    /** For the browser's console and for benchmarks. */
    readerDatabase: SqlDatabase;
  }
}

// Long enough for a reloading page to release the lock.
const LOCK_TIMEOUT_MS = 3000;
let hasLock = false;

/** expo-sqlite fails in a second tab, with an error that looks like damage. A lock tells them apart. */
async function acquireTabLock(): Promise<void> {
  if (hasLock) return;
  await new Promise<void>((resolve, reject) => {
    const holdUntilUnload = () => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(
        'wicklight-databases',
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        holdUntilUnload
      )
      .catch(() => reject(new DatabaseInUseError()));
  });
  hasLock = true;
}

export const browserDatabaseOpener: DatabaseOpener = {
  bundledTranslationIds: BUNDLED_TRANSLATION_IDS,

  /** In memory, because expo-sqlite can store only six files in a browser. */
  async openBibleDatabase(translationId) {
    const response = await fetch(getBibleAsset(translationId).asset.uri);
    return deserializeDatabaseAsync(await response.bytes());
  },

  async openReaderDatabase() {
    await acquireTabLock();
    window.readerDatabase = await openDatabaseAsync('reader.db');
    return window.readerDatabase;
  },

  openCacheDatabase: () => openDatabaseAsync('cache.db'),
};
