import { expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  findListedPost,
  listAllItems,
  sendPost,
  communityTest as test,
} from '@/__tests__/support/community';

test('lists only the Voices of the requested ref', async ({ author }) => {
  const { id } = await createPost(author, 'voice', { ref: '19.23.1' });
  await createPost(author, 'voice', { ref: '19.23.2' });
  await createPost(author, 'prayer');
  expect(await listAllItems(author, '/voices?ref=19.23.1')).toMatchObject([{ id }]);
});

test('pages through the Voices of several refs as one list', async ({ author }) => {
  const expectedPosts = [];
  for (let index = 0; index < 25; index++) {
    expectedPosts.unshift(await createPost(author, 'voice', { ref: `19.23.${index % 3}` }));
  }
  const posts = await listAllItems(author, '/voices?ref=19.23.0,19.23.1,19.23.2,19.23.1');
  expect(posts).toEqual(expectedPosts);
});

test('keeps the name that a Voice was posted under', async ({ author, reader }) => {
  const post = await createPost(author, 'voice');
  await author.patch('/me', { displayName: 'Renamed' });
  expect((await findListedPost(reader, post)).nameShown).toBe('Reader');
});

test('does not delete a prayer through /voices', async ({ author }) => {
  const prayer = await createPost(author, 'prayer');
  await author.delete(`/voices/${prayer.id}`);
  expect(await findListedPost(author, prayer)).toEqual(prayer);
});

test.for(['43.3.99', 'John 3:16', 'prayers', ''])(
  'rejects the ref "%s"',
  async (ref, { author }) => {
    const expected = createErrorResponse(400, 'invalid_request');
    expect(await author.get(`/voices?ref=${ref}`)).toMatchObject(expected);
    expect(await sendPost(author, 'voice', { ref })).toMatchObject(expected);
  }
);
