import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { getCounts, listAllItems } from '@/__tests__/support/community';
import { openTemporaryDatabase } from '@/__tests__/support/database';
import { createPush } from '@/__tests__/support/position-push';
import { startReleaseServer } from '@/__tests__/support/release-server';
import { sendInParallel } from '@/__tests__/support/responses';
import { startSmtpListener } from '@/__tests__/support/smtp-listener';
import { startDatabaseProxy } from '@/__tests__/support/tcp-proxy';
import { createTestClient, createUniqueEmail } from '@/__tests__/support/test-server';
import { createMember } from '@/dev/server/create-member';
import { createSession } from '@/server/auth/sessions';

const CLIENT_COUNT = 50;
const VERSES = [1, 2, 3, 4];
const FAULT_AFTER_WRITE_COUNTS = [70, 300];
const RETRY_DELAY_MS = 100;
const HOUR_MS = 60 * 60 * 1000;

const { url: databaseUrl, database, drop } = await openTemporaryDatabase();
afterAll(drop);
const proxy = await startDatabaseProxy(databaseUrl);
afterAll(proxy.stop);
const smtpListener = await startSmtpListener();
afterAll(smtpListener.stop);
let server = await startReleaseServer(proxy.url, smtpListener);
afterAll(() => server.stop());

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await startReleaseServer(proxy.url, smtpListener);
}

function terminateBackends() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `.execute(database);
}

async function createClient() {
  const account = await createMember(database, { email: createUniqueEmail() });
  return {
    token: await createSession(database, account.id),
    postIds: VERSES.map(() => randomUUID()),
  };
}

/** Has every client post, say Amen and sync on each verse, and returns the number of retries. */
async function runWorkload(clients, chapter, injectFault) {
  let writeCount = 0;
  let retryCount = 0;
  let pendingFault;

  /** Retries a lost connection and a 503, as the app does. Any other failure fails the test. */
  async function sendUntilAcknowledged(token, method, path, body) {
    for (;;) {
      const { sendRequest } = createTestClient(server.url, token);
      const response = await sendRequest(method, path, body).catch(() => undefined);
      if (response && response.status !== 503) {
        expect(response.status, `${method} ${path}: ${response.body.message}`).toBe(200);
        if (FAULT_AFTER_WRITE_COUNTS.includes(++writeCount)) pendingFault = injectFault();
        return;
      }
      retryCount++;
      await Promise.all([pendingFault, setTimeout(RETRY_DELAY_MS)]);
    }
  }

  await sendInParallel(clients.length, async (clientIndex) => {
    const { token, postIds } = clients[clientIndex];
    for (const [index, verse] of VERSES.entries()) {
      const ref = `19.${chapter}.${verse}`;
      const ageMs = (VERSES.length - index) * HOUR_MS;
      await Promise.all([
        sendUntilAcknowledged(token, 'POST', '/voices', { id: postIds[index], ref, body: 'Amen.' }),
        sendUntilAcknowledged(token, 'PUT', `/amen/${ref}`, { amen: true }),
        sendUntilAcknowledged(token, 'PUT', '/place', createPush({ chapter, verse, ageMs })),
      ]);
    }
  });
  return retryCount;
}

test.each([
  ['the server is killed', 1, killAndRestartServer],
  ['its database connections are cut', 2, proxy.cutConnections],
  ['PostgreSQL terminates its connections', 3, terminateBackends],
])('no acknowledged write is lost or doubled when %s', async (_name, chapter, injectFault) => {
  const clients = await sendInParallel(CLIENT_COUNT, createClient);
  expect(await runWorkload(clients, chapter, injectFault)).toBeGreaterThan(0);

  const readers = clients.map(({ token }) => createTestClient(server.url, token));
  for (const [index, verse] of VERSES.entries()) {
    const ref = `19.${chapter}.${verse}`;
    const voices = await listAllItems(readers[0], `/voices?ref=${ref}`);
    const expectedIds = clients.map(({ postIds }) => postIds[index]);
    expect(voices.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    expect(await getCounts(readers[0], ref)).toMatchObject({
      amenCount: CLIENT_COUNT,
      voiceCount: CLIENT_COUNT,
    });
  }
  for (const reader of readers) {
    expect((await reader.get('/place')).body).toMatchObject({ chapter, verse: VERSES.at(-1) });
  }
});
