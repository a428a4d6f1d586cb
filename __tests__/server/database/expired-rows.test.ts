import { afterAll, expect, test } from 'vitest';
import { ageRows } from '@/__tests__/support/database';
import { createUniqueEmail, startTestServer } from '@/__tests__/support/test-server';
import { deleteExpiredRows } from '@/server/database/expired-rows';

const { database, signInMember, stop } = await startTestServer();
afterAll(stop);

async function countRowsAfterCleanup(table) {
  await deleteExpiredRows(database);
  return (await database.selectFrom(table).selectAll().execute()).length;
}

test.each(['session', 'sign_in_code', 'passkey_challenge', 'rate_limit'])(
  'cleanup deletes %s rows only once they expire',
  async (table) => {
    const member = await signInMember();
    await member.post('/auth/code', { email: createUniqueEmail() });
    await member.post('/passkeys/options');
    expect(await countRowsAfterCleanup(table)).toBeGreaterThan(0);
    await ageRows(database, table, '91 days');
    expect(await countRowsAfterCleanup(table)).toBe(0);
  }
);
