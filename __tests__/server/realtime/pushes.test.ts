import { describe, expect } from 'vitest';
import {
  communityTest,
  createPost,
  deleteAllBlocks,
  deletePost,
  POST_ROUTES,
  sendAction,
  sendReports,
  signInMembers,
} from '@/__tests__/support/community';
import { startTestServer } from '@/__tests__/support/test-server';
import {
  createAddedEvent,
  expireSessions,
  openSocket,
  subscribe,
  waitForEvent,
  waitUntil,
} from '@/__tests__/support/test-socket';
import { createSession } from '@/server/auth/sessions';

// Requests go to `testServer`, and sockets connect to a second instance at `peerUrl`. A topic's
// events arrive in order, so a test proves the absence of one by receiving a later one first.
const test = communityTest.extend({
  peerUrl: [
    async ({ fileServer: { databaseUrl } }, provide) => {
      const peer = await startTestServer({ databaseUrl });
      await provide(peer.url);
      await peer.stop();
    },
    { scope: 'file' },
  ],
});

describe.each(['voice', 'prayer'])('a %s', (type) => {
  const topics = [POST_ROUTES[type].topic];

  test('reaches both instances, with isMine for each viewer', async ({
    testServer,
    peerUrl,
    author,
    reader,
  }) => {
    const urls = [testServer.url, peerUrl];
    const authorSockets = await Promise.all(urls.map((url) => subscribe(url, author, topics)));
    const readerSockets = await Promise.all(urls.map((url) => subscribe(url, reader, topics)));
    const post = await createPost(author, type, { body: '🙏'.repeat(500) });
    for (const { takeEvent } of authorSockets)
      expect(await takeEvent()).toEqual(['post:added', post]);
    for (const { takeEvent } of readerSockets)
      expect(await takeEvent()).toEqual(createAddedEvent(post));
  });

  test.for([
    ['its author deletes it', deletePost],
    ['its author deletes the account', (client) => client.delete('/me')],
  ])('is removed when %s', async ([_name, removePost], { peerUrl, author, reader }) => {
    const { takeEvent } = await subscribe(peerUrl, reader, topics);
    const post = await createPost(author, type);
    await takeEvent();
    await removePost(author, post);
    expect(await takeEvent()).toEqual(['post:removed', { id: post.id }]);
  });

  test('vanishes for readers after three reports, and returns after dismiss', async ({
    testServer,
    peerUrl,
    author,
    reader,
    moderator,
  }) => {
    const { takeEvent } = await subscribe(peerUrl, reader, topics);
    const post = await createPost(author, type);
    await takeEvent();
    await sendReports(testServer, post, 3);
    expect(await takeEvent()).toEqual(['post:removed', { id: post.id }]);
    await sendAction(moderator, post, 'dismiss');
    expect(await takeEvent()).toEqual(createAddedEvent(post));
  });

  test('changes status for its author instead of vanishing', async ({
    testServer,
    peerUrl,
    author,
    moderator,
  }) => {
    const { takeEvent } = await subscribe(peerUrl, author, topics);
    const post = await createPost(author, type);
    const createStatusEvent = (status) => ['post:changed', { id: post.id, changes: { status } }];
    await takeEvent();
    await sendReports(testServer, post, 3);
    expect(await takeEvent()).toMatchObject(createStatusEvent('under_review'));
    await sendAction(moderator, post, 'hide');
    expect(await takeEvent()).toMatchObject(createStatusEvent('hidden'));
    await sendAction(moderator, post, 'dismiss');
    expect(await takeEvent()).toMatchObject(createStatusEvent('visible'));
  });

  test('is not pushed to an open socket between a block and an unblock', async ({
    peerUrl,
    author,
    reader,
    moderator,
  }) => {
    const { takeEvent } = await subscribe(peerUrl, reader, topics);
    const firstPost = await createPost(author, type);
    await takeEvent();
    await reader.post('/blocks', firstPost.target);
    await createPost(author, type);
    await deletePost(author, firstPost);
    const otherPost = await createPost(moderator, type);
    expect(await takeEvent()).toEqual(createAddedEvent(otherPost));

    await deleteAllBlocks(reader);
    const lastPost = await createPost(author, type);
    expect(await takeEvent()).toEqual(createAddedEvent(lastPost));
  });
});

describe('a prayer on an open wall', () => {
  const wallTest = test.extend({
    wall: async ({ peerUrl, author, reader }, provide) => {
      const { takeEvent } = await subscribe(peerUrl, reader, ['prayers']);
      const prayer = await createPost(author, 'prayer');
      await takeEvent();
      await provide({ prayer, takeEvent });
    },
  });

  wallTest('gets counts that never decrease under parallel taps', async ({ testServer, wall }) => {
    const members = await signInMembers(testServer, 12);
    await Promise.all(members.map((member) => member.post(`/prayers/${wall.prayer.id}/prayed`)));
    const counts = [];
    while (counts.at(-1) !== 12) counts.push((await wall.takeEvent())[1].changes.prayedCount);
    expect(counts).toEqual(counts.toSorted((left, right) => left - right));
  });

  wallTest('is marked as answered', async ({ author, wall }) => {
    const { id } = wall.prayer;
    await author.patch(`/prayers/${id}`, { isAnswered: true });
    const changes = { status: 'visible', isAnswered: true, prayedCount: 0 };
    expect(await wall.takeEvent()).toEqual(['post:changed', { id, changes }]);
  });

  wallTest("is restored with the viewer's own hasPrayed", async ({ reader, moderator, wall }) => {
    const { prayer, takeEvent } = wall;
    await reader.post(`/prayers/${prayer.id}/prayed`);
    await takeEvent();
    await sendAction(moderator, prayer, 'hide');
    await takeEvent();
    await sendAction(moderator, prayer, 'dismiss');
    expect(await takeEvent()).toEqual(
      createAddedEvent(prayer, { prayedCount: 1, hasPrayed: true })
    );
  });

  wallTest('is not pushed again by a retry', async ({ author, wall }) => {
    await createPost(author, 'prayer', { id: wall.prayer.id });
    const nextPrayer = await createPost(author, 'prayer');
    expect(await wall.takeEvent()).toEqual(createAddedEvent(nextPrayer));
  });
});

test('removes more posts of a deleted account than fit in one NOTIFY', async ({
  testServer,
  peerUrl,
  author,
  reader,
}) => {
  const { rows } = await testServer.context.pool.query(
    `insert into post (id, type, topic, author_id, name_shown, body)
     select gen_random_uuid(), 'voice', '2.2.2', $1, 'Reader', 'Amen' from generate_series(1, 150)
     returning id`,
    [author.account.id]
  );
  const { events } = await subscribe(peerUrl, reader, ['2.2.2']);
  await author.delete('/me');
  await waitUntil(() => events.length === rows.length);
  expect(events).toEqual(expect.arrayContaining(rows.map((row) => ['post:removed', row])));
});

describe('subscribe', () => {
  test('replaces the earlier topics', async ({ peerUrl, author, reader }) => {
    const { socket, takeEvent } = await subscribe(peerUrl, reader, ['1.1.1']);
    await socket.emitWithAck('subscribe', { topics: ['1.1.2', '1.1.3'] });
    await createPost(author, 'voice', { ref: '1.1.1' });
    const post = await createPost(author, 'voice', { ref: '1.1.3' });
    expect(await takeEvent()).toEqual(createAddedEvent(post));
  });

  test.for([
    ['null', null],
    ['an unknown verse', { topics: ['43.3.99'] }],
    ['21 topics', { topics: Array(21).fill('1.1.1') }],
  ])('rejects %s', async ([_name, request], { peerUrl, reader }) => {
    const result = await openSocket(peerUrl, reader.token).emitWithAck('subscribe', request);
    expect(result).toMatchObject({ ok: false, code: 'invalid_request' });
  });

  test('survives a call without a callback', async ({ peerUrl, reader }) => {
    const socket = openSocket(peerUrl, reader.token);
    socket.emit('subscribe', { topics: [] }, 'not a function');
    expect(await socket.emitWithAck('subscribe', { topics: [] })).toEqual({ ok: true });
  });
});

describe('a socket', () => {
  test.for([undefined, 'unknown', 7])(
    'is refused with the token %s',
    async (token, { peerUrl }) => {
      const error = await waitForEvent(openSocket(peerUrl, token), 'connect_error');
      expect(error.message).toBe('unauthenticated');
    }
  );

  test.for([
    ['sign-out', (client) => client.post('/auth/sign-out')],
    ['account deletion', (client) => client.delete('/me')],
  ])('ends with %s', async ([_name, endSession], { peerUrl, reader }) => {
    const { socket } = await subscribe(peerUrl, reader, []);
    const [reason] = await Promise.all([waitForEvent(socket, 'disconnect'), endSession(reader)]);
    expect(reason).toBe('io server disconnect');
  });

  test('survives a sign-out on another device', async ({ testServer, peerUrl, author, reader }) => {
    const token = await createSession(testServer.database, reader.account.id);
    const { takeEvent } = await subscribe(peerUrl, { token }, ['prayers']);
    await reader.post('/auth/sign-out');
    const prayer = await createPost(author, 'prayer');
    expect(await takeEvent()).toEqual(createAddedEvent(prayer));
  });

  test('ends instead of receiving a push once its token has expired', async ({
    testServer,
    peerUrl,
    author,
    reader,
  }) => {
    const { socket, events } = await subscribe(peerUrl, reader, ['prayers']);
    await expireSessions(testServer, reader);
    await createPost(author, 'prayer');
    await waitUntil(() => !socket.active);
    expect(events).toEqual([]);
  });
});
