import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from './test-server';

export const JOHN_3_16 = '43.3.16';

/** How to reach each type of post, for tests that must hold for both. */
export const POST_ROUTES = {
  voice: {
    path: '/voices',
    listPath: `/voices?ref=${JOHN_3_16}`,
    topic: JOHN_3_16,
    fields: { ref: JOHN_3_16 },
  },
  prayer: {
    path: '/prayers',
    listPath: '/prayers?',
    topic: 'prayers',
    fields: { nameShown: 'Reader' },
  },
};

/**
 * A `test` whose fixtures are one `testServer` for the file, without posts or reports, and
 * a new `author`, `reader` and `moderator` for each test.
 */
export const communityTest = test.extend({
  fileServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, provide) => {
      const testServer = await startTestServer({ environment: { DATABASE_POOL_SIZE: '5' } });
      await provide(testServer);
      await testServer.stop();
    },
    { scope: 'file' },
  ],
  testServer: async ({ fileServer }, provide) => {
    for (const table of ['post', 'amen', 'study_source', 'ban', 'moderation_action']) {
      await fileServer.database.deleteFrom(table).execute();
    }
    await provide(fileServer);
  },
  author: async ({ testServer }, provide) => provide(await testServer.signInMember()),
  reader: async ({ testServer }, provide) => provide(await testServer.signInMember()),
  moderator: async ({ testServer }, provide) =>
    provide(await testServer.signInMember({ role: 'moderator' })),
});

export function sendPost(client, type, fields = {}) {
  const { path, fields: defaults } = POST_ROUTES[type];
  return client.post(path, { id: randomUUID(), body: 'Grace and peace.', ...defaults, ...fields });
}

/** Returns the created post, with a non-enumerable `target` for reports, blocks and moderation. */
export async function createPost(client, type, fields = {}) {
  const { status, body } = await sendPost(client, type, fields);
  expect(status, body.message).toBe(200);
  return Object.defineProperty(body, 'target', { value: { targetType: type, targetId: body.id } });
}

export function deletePost(client, post) {
  return client.delete(`${POST_ROUTES[post.target.targetType].path}/${post.id}`);
}

/** Follows `nextCursor` to the end. `path` must have a query string. */
export async function listAllItems(client, path) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${path}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

/** Returns `post` as it is listed for `client`, or undefined. */
export async function findListedPost(client, post) {
  const items = await listAllItems(client, post.ref ? `/voices?ref=${post.ref}` : '/prayers?');
  return items.find((item) => item.id === post.id);
}

export async function findQueueItem(moderator, { target }) {
  const items = await listAllItems(moderator, '/moderation/queue?');
  return items.find((item) => item.targetId === target.targetId);
}

export async function getCounts(client, ref) {
  return (await client.get(`/counts?refs=${ref}`)).body.items[0];
}

export function signInMembers(testServer, count) {
  return Promise.all(Array.from({ length: count }, () => testServer.signInMember()));
}

export function sendReport(client, { target }, fields = {}) {
  return client.post('/reports', { ...target, reason: 'spam', ...fields });
}

/** Reports `item` in parallel from `count` new members, and returns them. */
export async function sendReports(testServer, item, count) {
  const reporters = await signInMembers(testServer, count);
  const responses = await Promise.all(reporters.map((reporter) => sendReport(reporter, item)));
  expect(responses.map(({ status }) => status)).toEqual(Array(count).fill(204));
  return reporters;
}

export function sendAction(moderator, { target }, action) {
  return moderator.post('/moderation/actions', { ...target, action });
}

export async function insertStudyEntry(database, body = 'A note on the verse.') {
  const sourceId = randomUUID();
  await database
    .insertInto('study_source')
    .values({
      id: sourceId,
      author: 'Test Author',
      work: 'Test Work',
      tradition: 'Reformed',
      year: 1900,
      citation: 'Test citation',
      retrieved_at: '2027-01-01',
      fingerprint: '',
    })
    .execute();
  const { id } = await database
    .insertInto('study_entry')
    .values({ source_id: sourceId, source_range: 'JHN 3:16', refs: [JOHN_3_16], body })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, target: { targetType: 'study', targetId: id } };
}

/** For `toMatchObject`. */
export function createErrorResponse(status, code) {
  return { status, body: { code } };
}

export async function deleteAllBlocks(client) {
  for (const { id } of (await client.get('/blocks')).body.items)
    await client.delete(`/blocks/${id}`);
}
