import { once } from 'node:events';
import { request } from 'node:http';
import { Client } from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createPost, signInMembers, communityTest as test } from '@/__tests__/support/community';
import { startDatabaseProxy } from '@/__tests__/support/tcp-proxy';
import { startTestServer } from '@/__tests__/support/test-server';
import {
  createAddedEvent,
  expireSessions,
  openSocket,
  subscribe,
  waitForEvent,
  waitUntil,
} from '@/__tests__/support/test-socket';
import { buildServer } from '@/server/build-server';
import { SESSION_CHECK_INTERVAL_MS } from '@/server/realtime/realtime';

const POOL_SIZE = 2;

/** Starts a second instance, whose connections are named `peer` and go through `proxy`. */
async function startPeer({ databaseUrl }) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const url = new URL(proxy.url);
  url.searchParams.set('application_name', 'peer');
  const peer = await startTestServer({
    databaseUrl: url.href,
    environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) },
  });
  onTestFinished(async () => {
    await peer.stop();
    await proxy.stop();
  });
  return { ...peer, proxy };
}

async function countPeerConnections({ context }) {
  const { rowCount } = await context.pool.query(
    `select from pg_stat_activity where datname = current_database() and application_name = 'peer'`
  );
  return rowCount;
}

test('a server that is ready but not listening opens no connection', async ({ testServer }) => {
  const connect = vi.spyOn(Client.prototype, 'connect');
  onTestFinished(() => connect.mockRestore());
  const { server } = await buildServer(testServer.context);
  await server.ready();
  await server.close();
  expect(connect).not.toHaveBeenCalled();
});

test('a push takes one query, however many sockets receive it', async ({ testServer, author }) => {
  const peer = await startPeer(testServer);
  const members = await signInMembers(testServer, 10);
  const subscribers = await Promise.all(
    members.map((member) => subscribe(peer.url, member, ['prayers']))
  );
  const executeQuery = vi.spyOn(peer.database.getExecutor(), 'executeQuery');
  await createPost(author, 'prayer');
  await Promise.all(subscribers.map(({ takeEvent }) => takeEvent()));
  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('an idle socket ends at the first session check after its token expires', async ({
  testServer,
  reader,
}) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const peer = await startPeer(testServer);
  const { socket } = await subscribe(peer.url, reader, []);
  await expireSessions(testServer, reader);
  vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);
  expect(await waitForEvent(socket, 'disconnect')).toBe('io server disconnect');
});

describe('a database outage', () => {
  test('refuses new sockets as unavailable', async ({ testServer, reader }) => {
    const peer = await startPeer(testServer);
    peer.proxy.refuse();
    const error = await waitForEvent(openSocket(peer.url, reader.token), 'connect_error');
    expect(error.message).toBe('unavailable');
  });

  test('ends with clients reconnected and pushes working, more often than the pool size', async ({
    testServer,
    author,
    reader,
  }) => {
    const peer = await startPeer(testServer);
    const subscriber = await subscribe(peer.url, reader, ['prayers']);
    for (let outageCount = 1; outageCount <= POOL_SIZE + 1; outageCount++) {
      peer.proxy.cutConnections();
      await waitUntil(() => subscriber.subscriptionCount > outageCount);
      const prayer = await createPost(author, 'prayer');
      expect(await subscriber.takeEvent()).toEqual(createAddedEvent(prayer));
    }
  });
});

describe('server.close()', () => {
  test('releases every database connection', async ({ testServer, reader }) => {
    const peer = await startPeer(testServer);
    await subscribe(peer.url, reader, []);
    expect(await countPeerConnections(testServer)).toBeGreaterThan(1);
    await peer.stop();
    await expect.poll(() => countPeerConnections(testServer), { timeout: 5000 }).toBe(0);
  });

  test('leaves clients trying to reconnect', async ({ testServer, reader }) => {
    const peer = await startPeer(testServer);
    const { socket } = await subscribe(peer.url, reader, []);
    await Promise.all([waitForEvent(socket, 'disconnect'), peer.stop()]);
    expect(socket.active).toBe(true);
  });

  // The WebSocket library would wait 30 s for the close frame.
  test('does not wait for an unresponsive client', { timeout: 20_000 }, async ({ testServer }) => {
    const peer = await startPeer(testServer);
    const upgradeRequest = request(`${peer.url}/socket.io/?EIO=4&transport=websocket`, {
      headers: {
        connection: 'upgrade',
        upgrade: 'websocket',
        'sec-websocket-version': '13',
        'sec-websocket-key': Buffer.alloc(16).toString('base64'),
      },
    });
    const [, connection] = await once(upgradeRequest.end(), 'upgrade');
    onTestFinished(() => connection.destroy());
    await peer.stop();
    expect(peer.server.server.listening).toBe(false);
  });
});
