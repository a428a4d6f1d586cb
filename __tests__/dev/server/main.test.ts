import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runCommand } from '@/__tests__/support/release-server';
import { startDatabaseProxy } from '@/__tests__/support/tcp-proxy';
import { createTemporaryDatabase } from '@/dev/server/dev-databases';

const DEV_SERVER = [process.execPath, '--import', 'tsx', 'dev/server/main.ts'];
const EXPECTED_RESULT = {
  exitCode: 1,
  output: expect.stringMatching(/^Cannot use PostgreSQL .* set DEV_DATABASE_URL=.*$/),
};

const { url: DATABASE_URL, drop } = await createTemporaryDatabase();
afterAll(drop);

test('without PostgreSQL, one line says what to set, and DATABASE_URL is ignored', async () => {
  const proxy = await startDatabaseProxy(DATABASE_URL);
  onTestFinished(proxy.stop);
  proxy.refuse();
  const result = await runCommand(DEV_SERVER, { DEV_DATABASE_URL: proxy.url, DATABASE_URL });
  expect(result).toEqual(EXPECTED_RESULT);
});

test('when PostgreSQL refuses the login, one line says what to set', async () => {
  const url = new URL(DATABASE_URL);
  url.username = 'wicklight_unknown_role';
  expect(await runCommand(DEV_SERVER, { DEV_DATABASE_URL: url.href })).toEqual(EXPECTED_RESULT);
});
