import { sql } from 'kysely';
import { describe, test } from 'vitest';
import { countBlockedQueries, openTemporaryDatabase } from '@/__tests__/support/database';
import {
  countOutcomes,
  getOutcome,
  POLL_OPTIONS,
  sendInParallel,
} from '@/__tests__/support/responses';
import { startDatabaseProxy } from '@/__tests__/support/tcp-proxy';
import { startTestServer } from '@/__tests__/support/test-server';

/** `member` reaches PostgreSQL through `proxy`, and `database` reaches it directly. */
async function startProxiedServer(onTestFinished) {
  const { url, database, drop } = await openTemporaryDatabase();
  onTestFinished(drop);
  const proxy = await startDatabaseProxy(url);
  onTestFinished(proxy.stop);
  const environment = { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '2' };
  const { signInMember, stop } = await startTestServer({ databaseUrl: proxy.url, environment });
  onTestFinished(stop);
  return { proxy, database, member: await signInMember() };
}

describe.concurrent('the server answers 503 and recovers', () => {
  test.for(['refuse', 'stall'])(
    'when connections %s',
    async (fault, { expect, onTestFinished }) => {
      const { proxy, member } = await startProxiedServer(onTestFinished);
      const sendRequests = () =>
        sendInParallel(6, (index) => member.get(index ? '/me' : '/health'));
      proxy[fault]();
      expect(await sendRequests()).toMatchObject(
        Array(6).fill({ status: 503, body: { code: 'unavailable' } })
      );
      proxy.restore();
      await expect.poll(() => sendRequests().then(countOutcomes), POLL_OPTIONS).toEqual({ 200: 6 });
    }
  );

  test('when a query waits too long for a lock', async ({ expect, onTestFinished }) => {
    const { database, member } = await startProxiedServer(onTestFinished);
    await database.transaction().execute(async (transaction) => {
      await sql`lock table reading_position`.execute(transaction);
      expect(getOutcome(await member.get('/place'))).toBe('unavailable');
      await expect.poll(() => countBlockedQueries(database), POLL_OPTIONS).toBe(0);
    });
    expect(getOutcome(await member.get('/place'))).toBe(204);
  });

  test('when a migration changes a prepared statement', async ({ expect, onTestFinished }) => {
    const { database, member } = await startProxiedServer(onTestFinished);
    const getPlanOutcome = () => member.get('/entitlement').then(getOutcome);
    await getPlanOutcome();
    await sql`alter table entitlement add column added_later text`.execute(database);
    expect(await getPlanOutcome()).toBe('unavailable');
    await expect.poll(getPlanOutcome, POLL_OPTIONS).toBe(200);
  });
});
