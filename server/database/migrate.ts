import { Migrator } from 'kysely';
import { MIGRATIONS } from '@/server/migrations';
import type { DatabaseSettings } from '@/server/settings';
import { createDatabase } from './database';
import { createPool } from './pool';

/** Kysely holds an advisory lock while it migrates, so instances may start together. */
export async function migrateDatabase(settings: DatabaseSettings): Promise<void> {
  const database = createDatabase(createPool(settings));
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw error;
}
