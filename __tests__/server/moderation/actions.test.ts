import { describe, expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  deletePost,
  findListedPost,
  findQueueItem,
  insertStudyEntry,
  JOHN_3_16,
  sendAction,
  sendPost,
  sendReport,
  sendReports,
  communityTest as test,
} from '@/__tests__/support/community';
import { findOrCreateAccount } from '@/server/account/account';

const listBans = async (moderator) => (await moderator.get('/moderation/bans')).body.items;

describe.each(['voice', 'prayer'])('a %s under review', (type) => {
  const reviewTest = test.extend({
    post: async ({ author }, provide) => provide(await createPost(author, type)),
    reporters: [
      async ({ testServer, post }, provide) => provide(await sendReports(testServer, post, 3)),
      { auto: true },
    ],
  });

  reviewTest.for(['hide', 'dismiss', 'ban'])(
    'leaves the queue after %s',
    async (action, { moderator, post }) => {
      expect((await sendAction(moderator, post, action)).status).toBe(204);
      expect(await findQueueItem(moderator, post)).toBeUndefined();
    }
  );

  reviewTest.for(['hide', 'ban'])(
    'is shown only to its author after %s',
    async (action, { author, reader, moderator, post }) => {
      await sendAction(moderator, post, action);
      expect(await findListedPost(reader, post)).toBeUndefined();
      expect((await findListedPost(author, post)).status).toBe('hidden');
    }
  );

  reviewTest('is restored by dismiss', async ({ reader, moderator, post }) => {
    await sendAction(moderator, post, 'dismiss');
    expect((await findListedPost(reader, post)).status).toBe('visible');
  });

  reviewTest(
    'cannot be hidden again by the same reporters',
    async ({ reader, moderator, post, reporters }) => {
      await sendAction(moderator, post, 'dismiss');
      await Promise.all([...reporters, reader].map((reporter) => sendReport(reporter, post)));
      expect(await findQueueItem(moderator, post)).toMatchObject({
        status: 'visible',
        reports: [{}],
      });
    }
  );

  reviewTest(
    'can be hidden again by three new reporters',
    async ({ testServer, moderator, post }) => {
      await sendAction(moderator, post, 'dismiss');
      await sendReports(testServer, post, 3);
      expect((await findQueueItem(moderator, post)).status).toBe('under_review');
    }
  );

  reviewTest('does not return to the queue once hidden', async ({ reader, moderator, post }) => {
    await sendAction(moderator, post, 'hide');
    expect((await sendReport(reader, post)).status).toBe(204);
    expect(await findQueueItem(moderator, post)).toBeUndefined();
  });

  reviewTest(
    'is erased, not restored, by dismiss after its author deleted it',
    async ({ testServer, author, moderator, post }) => {
      await deletePost(author, post);
      await sendAction(moderator, post, 'dismiss');
      const rows = await testServer.database.selectFrom('post').selectAll().execute();
      expect(rows).toMatchObject([{ status: 'deleted', body: '' }]);
    }
  );
});

describe('a ban', () => {
  test('stops posting until it is removed', async ({ author, moderator }) => {
    await sendAction(moderator, await createPost(author, 'voice'), 'ban');
    expect(await sendPost(author, 'voice')).toMatchObject(createErrorResponse(403, 'banned'));
    const [ban] = await listBans(moderator);
    await moderator.delete(`/moderation/bans/${ban.id}`);
    expect((await sendPost(author, 'voice')).status).toBe(200);
    expect(await listBans(moderator)).toEqual([]);
  });

  test('is listed once, under the name on the post, without the account id', async ({
    author,
    moderator,
  }) => {
    const prayer = await createPost(author, 'prayer', { nameShown: 'A friend' });
    await Promise.all([sendAction(moderator, prayer, 'ban'), sendAction(moderator, prayer, 'ban')]);
    expect(await listBans(moderator)).toEqual([
      {
        id: expect.not.stringContaining(author.account.id),
        nameShown: 'A friend',
        bannedAt: expect.any(String),
      },
    ]);
  });

  test("retires the banned person's open reports", async ({ testServer, author, moderator }) => {
    const post = await createPost(author, 'voice');
    const [reporter] = await sendReports(testServer, post, 3);
    await sendAction(moderator, await createPost(reporter, 'voice'), 'ban');
    expect(await findQueueItem(moderator, post)).toMatchObject({
      status: 'visible',
      reports: [{}, {}],
    });
  });

  test('can be removed from a new account that inherited it', async ({
    testServer,
    author,
    moderator,
  }) => {
    const signUp = () => findOrCreateAccount(testServer.database, author.account.email);
    await sendAction(moderator, await createPost(author, 'voice'), 'ban');
    await author.delete('/me');
    expect((await signUp()).banned).toBe(true);
    const [ban] = await listBans(moderator);
    await moderator.delete(`/moderation/bans/${ban.id}`);
    expect((await signUp()).banned).toBe(false);
  });

  test('does not apply to a moderator', async ({ moderator }) => {
    const response = await sendAction(moderator, await createPost(moderator, 'voice'), 'ban');
    expect(response).toMatchObject(createErrorResponse(403, 'forbidden'));
  });
});

describe('a commentary entry', () => {
  const listEntries = async (client) => (await client.get(`/study?ref=${JOHN_3_16}`)).body.items;

  test('is not hidden by reports', async ({ testServer, reader }) => {
    await sendReports(testServer, await insertStudyEntry(testServer.database), 5);
    expect(await listEntries(reader)).toHaveLength(1);
  });

  test('stays out of the queue once hidden', async ({ testServer, moderator }) => {
    const entry = await insertStudyEntry(testServer.database);
    await sendAction(moderator, entry, 'hide');
    await sendReports(testServer, entry, 1);
    expect((await moderator.get('/moderation/queue')).body.items).toEqual([]);
  });

  test('is hidden and restored by a moderator', async ({ testServer, reader, moderator }) => {
    const entry = await insertStudyEntry(testServer.database);
    await sendAction(moderator, entry, 'hide');
    expect(await listEntries(reader)).toEqual([]);
    await sendAction(moderator, entry, 'dismiss');
    expect(await listEntries(reader)).toMatchObject([{ id: entry.id }]);
  });

  test('can be reported again by the same person after a dismissal', async ({
    testServer,
    reader,
    moderator,
  }) => {
    const entry = await insertStudyEntry(testServer.database);
    await sendReport(reader, entry, { note: 'First' });
    await sendAction(moderator, entry, 'dismiss');
    await sendReport(reader, entry, { note: 'Second' });
    expect((await findQueueItem(moderator, entry)).reports).toMatchObject([{ note: 'Second' }]);
  });

  test('has no author to ban', async ({ testServer, moderator }) => {
    const response = await sendAction(
      moderator,
      await insertStudyEntry(testServer.database),
      'ban'
    );
    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  });
});

test('records each action with its moderator and time', async ({
  testServer,
  author,
  moderator,
}) => {
  const post = await createPost(author, 'voice');
  for (const action of ['hide', 'dismiss', 'ban']) await sendAction(moderator, post, action);
  const [ban] = await listBans(moderator);
  await moderator.delete(`/moderation/bans/${ban.id}`);

  const rows = await testServer.database
    .selectFrom('moderation_action')
    .selectAll()
    .orderBy('id')
    .execute();
  expect(rows).toMatchObject(
    ['hide', 'dismiss', 'ban', 'unban'].map((action) => ({
      action,
      moderator_id: moderator.account.id,
      author_id: author.account.id,
      target_id: action === 'unban' ? ban.id : post.id,
      created_at: expect.any(String),
    }))
  );
});
