import { promises as fs } from 'node:fs';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { DatabaseSettings } from '@/server/settings';
import { createDatabase } from './database';
import { createPool } from './pool';

/** Kysely holds an advisory lock while it migrates, so instances may start together. */
export async function migrateDatabase(settings: DatabaseSettings): Promise<void> {
  const database = createDatabase(createPool(settings));
  const migrationFolder = path.join(__dirname, '..', 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw error;
}
