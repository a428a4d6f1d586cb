import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@/__tests__/support/test-server';
import { createTemporaryDatabase } from '@/dev/server/dev-databases';
import { MIGRATIONS } from '@/server/migrations';

test('servers that start together on an empty database apply each migration once', async () => {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const instances = await Promise.all([1, 2, 3].map(() => startTestServer({ databaseUrl })));
  for (const instance of instances) onTestFinished(instance.stop);

  const { database } = instances[0];
  const rows = await database
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name')
    .execute();
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});

test('every migration file is listed', () => {
  const fileNames = readdirSync('server/migrations').filter((name) => name !== 'index.ts');
  expect(Object.keys(MIGRATIONS).map((name) => `${name}.ts`)).toEqual(fileNames.sort());
});
