import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { TRANSLATION_IDS } from '@/lib/bible/translations';

const getAssetPath = (translationId) => path.resolve(`assets/bibles/${translationId}.db`);

export const BUILT_TRANSLATION_IDS = TRANSLATION_IDS.filter((id) => existsSync(getAssetPath(id)));

/** Skips the running test, with the reason, if a translation that it needs is not built. */
export function requireTranslations(testContext, ...translationIds) {
  const missingIds = translationIds.filter((id) => !BUILT_TRANSLATION_IDS.includes(id));
  testContext.skip(missingIds.length > 0, `needs a content download: ${missingIds.join(', ')}`);
}

/** Real SQLite behind the app's `SqlDatabase` interface. Without `filePath` it is in memory. */
export function openTestDatabase(filePath?) {
  const database = new Database(filePath);
  return {
    closeAsync: async () => database.close(),
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
  };
}

const bibleDatabases = new Map();

/** node-sqlite3-wasm locks a file even to read it, so each test file opens its own unlinked copy. */
async function openBibleDatabase(translationId) {
  if (!bibleDatabases.has(translationId)) {
    const copyPath = path.join(tmpdir(), `wicklight-${randomUUID()}.db`);
    copyFileSync(getAssetPath(translationId), copyPath);
    bibleDatabases.set(translationId, openTestDatabase(copyPath));
    rmSync(copyPath);
  }
  return bibleDatabases.get(translationId);
}

/** One device's `DatabaseOpener`. Its data lasts as long as the opener, as across restarts. */
export function createTestOpener() {
  const readerDatabase = openTestDatabase();
  const cacheDatabase = openTestDatabase();
  return {
    bundledTranslationIds: BUILT_TRANSLATION_IDS,
    openBibleDatabase,
    openReaderDatabase: async () => readerDatabase,
    openCacheDatabase: async () => cacheDatabase,
  };
}
