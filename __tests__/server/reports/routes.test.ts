import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  findListedPost,
  findQueueItem,
  sendReport,
  sendReports,
  communityTest as test,
} from '@/__tests__/support/community';
import { REPORT_RATE_LIMIT } from '@/server/reports/reports';

describe.each(['voice', 'prayer'])('reports on a %s', (type) => {
  test('two leave it visible', async ({ testServer, author, reader }) => {
    const post = await createPost(author, type);
    await sendReports(testServer, post, 2);
    expect(await findListedPost(reader, post)).toMatchObject({ status: 'visible' });
  });

  test.for([3, 8])(
    '%i that arrive together hide it',
    async (count, { testServer, author, reader }) => {
      const post = await createPost(author, type);
      await sendReports(testServer, post, count);
      expect(await findListedPost(reader, post)).toBeUndefined();
    }
  );

  test('three show its author that it is under review', async ({ testServer, author }) => {
    const post = await createPost(author, type);
    await sendReports(testServer, post, 3);
    expect(await findListedPost(author, post)).toEqual({ ...post, status: 'under_review' });
  });

  test('one person counts once', async ({ author, reader, moderator }) => {
    const post = await createPost(author, type);
    await Promise.all(
      ['spam', 'abusive', 'other'].map((reason) => sendReport(reader, post, { reason }))
    );
    expect((await findQueueItem(moderator, post)).reports).toHaveLength(1);
  });

  test("a banned person's does not count", async ({ testServer, author, reader }) => {
    const post = await createPost(author, type);
    await sendReports(testServer, post, 2);
    await sendReport(await testServer.signInMember({ banned: true }), post);
    expect(await findListedPost(reader, post)).toBeDefined();
  });
});

test.for([
  ['absent', undefined, null],
  ['null', null, null],
  ['empty', '', null],
  ['blank', ' \n', null],
  ['padded', ' An advert. ', 'An advert.'],
  ['300 emoji', '😠'.repeat(300), '😠'.repeat(300)],
])('accepts a note that is %s', async ([_name, note, expected], { author, reader, moderator }) => {
  const post = await createPost(author, 'voice');
  await sendReport(reader, post, { note });
  expect((await findQueueItem(moderator, post)).reports).toMatchObject([{ note: expected }]);
});

test.for([
  ['a note of 301 characters', { note: 'a'.repeat(301) }],
  ['a note with NUL', { note: '\0' }],
  ['an unknown reason', { reason: 'boring' }],
])('rejects %s', async ([_name, fields], { author, reader }) => {
  const response = await sendReport(reader, await createPost(author, 'voice'), fields);
  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test.for(['voice', 'prayer', 'study'])(
  'answers not_found for an unknown %s',
  async (targetType, { reader }) => {
    const response = await sendReport(reader, { target: { targetType, targetId: randomUUID() } });
    expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
  }
);

test('rate-limits new reports, but not a retry', async ({ author, reader }) => {
  let post;
  for (let index = 0; index < REPORT_RATE_LIMIT.maxCount; index++) {
    post = await createPost(author, 'voice');
    expect((await sendReport(reader, post)).status).toBe(204);
  }
  const response = await sendReport(reader, await createPost(author, 'voice'));
  expect(response).toMatchObject(createErrorResponse(429, 'rate_limited'));
  expect((await sendReport(reader, post)).status).toBe(204);
});
