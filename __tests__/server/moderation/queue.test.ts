import { expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  deletePost,
  findQueueItem,
  insertStudyEntry,
  JOHN_3_16,
  listAllItems,
  sendAction,
  sendReport,
  sendReports,
  communityTest as test,
} from '@/__tests__/support/community';

test('groups the reports of a post, with its text and verse', async ({
  author,
  reader,
  moderator,
}) => {
  const post = await createPost(author, 'voice');
  await sendReport(reader, post, { reason: 'false_teaching', note: 'See verse 17.' });
  await sendReport(moderator, post);
  expect((await moderator.get('/moderation/queue')).body.items).toEqual([
    {
      ...post.target,
      nameShown: 'Reader',
      body: post.body,
      ref: JOHN_3_16,
      status: 'visible',
      canBan: true,
      isAuthorBanned: false,
      reports: [
        { reason: 'false_teaching', note: 'See verse 17.', createdAt: expect.any(String) },
        { reason: 'spam', note: null, createdAt: expect.any(String) },
      ],
    },
  ]);
});

test('has no ref for a prayer', async ({ author, reader, moderator }) => {
  const prayer = await createPost(author, 'prayer');
  await sendReport(reader, prayer);
  expect((await findQueueItem(moderator, prayer)).ref).toBeNull();
});

test('pages through hidden posts first, then the longest waiting', async ({
  testServer,
  author,
  moderator,
}) => {
  const posts = [];
  for (let index = 0; index < 23; index++) {
    posts.push(await createPost(author, 'voice'));
    await sendReports(testServer, posts[index], index < 21 ? 1 : 3);
  }
  const items = await listAllItems(moderator, '/moderation/queue?');
  const expectedPosts = [...posts.slice(21), ...posts.slice(0, 21)];
  expect(items).toMatchObject(expectedPosts.map((post) => post.target));
});

test('keeps a reported post that its author deleted', async ({ author, reader, moderator }) => {
  const post = await createPost(author, 'voice');
  await sendReport(reader, post);
  await deletePost(author, post);
  const item = await findQueueItem(moderator, post);
  expect(item).toMatchObject({ status: 'deleted', body: post.body, canBan: true });
});

test('shows that an author is already banned', async ({ author, reader, moderator }) => {
  const post = await createPost(author, 'voice');
  await sendReport(reader, post);
  await sendAction(moderator, await createPost(author, 'prayer'), 'ban');
  expect(await findQueueItem(moderator, post)).toMatchObject({
    canBan: false,
    isAuthorBanned: true,
  });
});

test('shows a commentary entry with its author and verse', async ({
  testServer,
  reader,
  moderator,
}) => {
  const entry = await insertStudyEntry(testServer.database);
  await sendReport(reader, entry);
  expect(await findQueueItem(moderator, entry)).toMatchObject({
    targetType: 'study',
    nameShown: 'Test Author',
    body: 'A note on the verse.',
    ref: JOHN_3_16,
    status: 'visible',
    canBan: false,
  });
});

test('truncates a long commentary entry', async ({ testServer, reader, moderator }) => {
  const entry = await insertStudyEntry(testServer.database, 'a'.repeat(99_000));
  await sendReport(reader, entry);
  expect((await findQueueItem(moderator, entry)).body).toBe(`${'a'.repeat(2000)}…`);
});

test('refuses a moderator as soon as the role is revoked', async ({ testServer, moderator }) => {
  const { id } = moderator.account;
  await testServer.database
    .updateTable('account')
    .set({ role: 'user' })
    .where('id', '=', id)
    .execute();
  expect(await moderator.get('/moderation/queue')).toMatchObject(
    createErrorResponse(403, 'forbidden')
  );
});
