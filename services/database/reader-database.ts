import type { WriteQueue } from '@/services/storage/write-queue';
import { applyMigrations } from './migrate';
import { selectAsJson } from './select-json';
import type { SqlDatabase, SqlValue } from './sql-database';

const MIGRATION_1 = `
  CREATE TABLE reading_position (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    translation_id TEXT NOT NULL,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    read_at INTEGER,
    jump TEXT
  );
  CREATE TABLE saved_verse (
    ref TEXT PRIMARY KEY,
    translation_id TEXT NOT NULL,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE read_day (date TEXT PRIMARY KEY, verses_read INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE pace_change (id INTEGER PRIMARY KEY, date TEXT NOT NULL, pace INTEGER NOT NULL)`;

/** Append only: a released migration never changes. */
const MIGRATIONS = [MIGRATION_1];

export interface ReaderDatabase {
  /** Returns the JSON expression `rowJson` for each row of `table`, in key order. */
  readTable<Row>(table: string, rowJson: string): Promise<Row[]>;
  /** Queues a statement. It replaces a waiting statement with the same `key`. */
  queueWrite(key: string, sql: string, parameters: SqlValue[]): void;
}

export async function prepareReaderDatabase(
  database: SqlDatabase,
  writeQueue: WriteQueue
): Promise<ReaderDatabase> {
  await applyMigrations(database, MIGRATIONS);
  return {
    readTable: (table, rowJson) =>
      selectAsJson(database, rowJson, `SELECT * FROM ${table} ORDER BY 1`),
    queueWrite: (key, sql, parameters) =>
      writeQueue.enqueue(key, () => database.runAsync(sql, parameters)),
  };
}
