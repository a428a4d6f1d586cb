import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { afterAll } from 'vitest';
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
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
  };
}

// node-sqlite3-wasm locks a file even to read it, so each test file reads its own copies.
const copyDirectory = mkdtempSync(path.join(tmpdir(), 'wicklight-bibles-'));
const bibleDatabases = new Map();
afterAll(() => rmSync(copyDirectory, { recursive: true }));

async function openBibleDatabase(translationId) {
  if (!bibleDatabases.has(translationId)) {
    const copyPath = path.join(copyDirectory, `${translationId}.db`);
    copyFileSync(getAssetPath(translationId), copyPath);
    bibleDatabases.set(translationId, openTestDatabase(copyPath));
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
