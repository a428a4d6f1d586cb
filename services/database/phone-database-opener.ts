import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { TranslationId } from '@/lib/bible/translations';
import { BUNDLED_TRANSLATION_IDS, getBibleAsset } from './bible-assets';
import type { DatabaseOpener, SqlDatabase } from './sql-database';

// On Android, collecting one handle of a shared connection closes it for the others too.
const OPEN_OPTIONS = { useNewConnection: true };

/** Backups skip the cache directory, and the system may purge it. */
function ensureCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'databases');
  directory.create({ idempotent: true });
  return directory;
}

async function openBibleDatabase(translationId: TranslationId): Promise<SqlDatabase> {
  const { asset, md5 } = getBibleAsset(translationId);
  const directory = ensureCacheDirectory();
  const file = new File(directory, `${translationId}.db`);
  // One comparison covers a missing, half-copied, damaged or outdated file.
  if (file.md5 !== md5) {
    const { localUri } = await asset.downloadAsync();
    if (!localUri) throw new Error(`The asset of translation ${translationId} has no local URI`);
    await new File(localUri).copy(file, { overwrite: true });
  }
  return openDatabaseAsync(file.name, OPEN_OPTIONS, directory.uri);
}

/** The cache holds only what can be fetched again, so an unreadable file is replaced. */
async function openCacheDatabase(): Promise<SqlDatabase> {
  const directory = ensureCacheDirectory();
  const file = new File(directory, 'cache.db');
  const database = await openDatabaseAsync(file.name, OPEN_OPTIONS, directory.uri);
  try {
    await database.execAsync('SELECT count(*) FROM sqlite_schema');
    return database;
  } catch {
    await database.closeAsync();
    file.delete();
    return openDatabaseAsync(file.name, OPEN_OPTIONS, directory.uri);
  }
}

export const phoneDatabaseOpener: DatabaseOpener = {
  bundledTranslationIds: BUNDLED_TRANSLATION_IDS,
  openBibleDatabase,
  openReaderDatabase: () => openDatabaseAsync('reader.db', OPEN_OPTIONS),
  openCacheDatabase,
};
