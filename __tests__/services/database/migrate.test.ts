import { expect, it } from 'vitest';
import { openTestDatabase } from '@/__tests__/support/sqlite';
import { applyMigrations } from '@/services/database/migrate';

const FIRST_MIGRATION = 'CREATE TABLE note (body); INSERT INTO note VALUES (1)';

it('applies only the migrations that are new', async () => {
  const database = openTestDatabase();
  await applyMigrations(database, [FIRST_MIGRATION]);
  await applyMigrations(database, [FIRST_MIGRATION, 'INSERT INTO note VALUES (2)']);
  expect(await database.getAllAsync('SELECT body FROM note', [])).toEqual([
    { body: 1 },
    { body: 2 },
  ]);
});

it('rolls a failed migration back', async () => {
  const database = openTestDatabase();
  await expect(
    applyMigrations(database, [FIRST_MIGRATION, 'DELETE FROM note; INVALID'])
  ).rejects.toThrow('syntax error');
  expect(await database.getAllAsync('SELECT body FROM note', [])).toEqual([{ body: 1 }]);
});
