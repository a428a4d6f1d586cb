import type { SqlDatabase } from './sql-database';

/** Applies each migration after `user_version` in its own transaction. Migration N is at index N-1. */
export async function applyMigrations(
  database: SqlDatabase,
  migrations: readonly string[]
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = (row?.user_version ?? 0) + 1; version <= migrations.length; version += 1) {
    await database.execAsync('BEGIN');
    try {
      await database.execAsync(
        `${migrations[version - 1]}; PRAGMA user_version = ${version}; COMMIT`
      );
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }
}
