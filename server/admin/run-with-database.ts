import type { Pool } from 'pg';
import { createDatabase, type Database } from '@/server/database/database';
import { migrateDatabase } from '@/server/database/migrate';
import { createPool } from '@/server/database/pool';
import { databaseSettingsSchema, parseSettings } from '@/server/settings';

/** Runs an operator command against the migrated database at DATABASE_URL. */
export async function runWithDatabase(
  runCommand: (database: Database, pool: Pool) => Promise<void>
): Promise<void> {
  const settings = parseSettings(databaseSettingsSchema, process.env);
  await migrateDatabase(settings);
  const pool = createPool(settings);
  try {
    await runCommand(createDatabase(pool), pool);
  } finally {
    await pool.end();
  }
}
