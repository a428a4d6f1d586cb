import { cacheResult } from '@/lib/async/cache-result';
import { applyMigrations } from '@/services/database/migrate';
import type { SqlDatabase } from '@/services/database/sql-database';

export interface CachedResponse {
  etag: string | null;
  json: string;
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

const MIGRATIONS = [
  `CREATE TABLE response (
    key TEXT PRIMARY KEY,
    used_at INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    etag TEXT,
    json TEXT NOT NULL
  );
  CREATE INDEX response_recency ON response (used_at, byte_count)`,
];

const MAX_BYTE_COUNT = 30_000_000;
// A counter instead of the clock, so that the order of use survives a clock change.
const NEXT_USE = '(SELECT coalesce(max(used_at), 0) + 1 FROM response)';

/** A least-recently-used cache of response bodies. It opens its database on first use. */
export function createResponseCache(
  openDatabase: () => Promise<SqlDatabase>,
  maxByteCount = MAX_BYTE_COUNT
) {
  const getDatabase = cacheResult(async () => {
    const database = await openDatabase();
    await applyMigrations(database, MIGRATIONS);
    return database;
  });

  return {
    async readResponse(key: string): Promise<CachedResponse | null> {
      const database = await getDatabase();
      return database.getFirstAsync<CachedResponse>(
        'SELECT etag, json FROM response WHERE key = ?',
        [key]
      );
    },

    async markUsed(key: string): Promise<void> {
      const database = await getDatabase();
      await database.runAsync(`UPDATE response SET used_at = ${NEXT_USE} WHERE key = ?`, [key]);
    },

    async writeResponse(key: string, { etag, json }: CachedResponse): Promise<void> {
      const database = await getDatabase();
      await database.runAsync(
        `REPLACE INTO response SELECT ?, ${NEXT_USE}, length(CAST(body AS BLOB)), ?, body FROM (SELECT ? AS body)`,
        [key, etag, json]
      );
      await database.runAsync(
        `DELETE FROM response WHERE used_at <= (
          SELECT max(used_at)
          FROM (SELECT used_at, sum(byte_count) OVER (ORDER BY used_at DESC) AS total FROM response)
          WHERE total > ?)`,
        [maxByteCount]
      );
    },
  };
}
