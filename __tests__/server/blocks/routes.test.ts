import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  deleteAllBlocks,
  deletePost,
  findListedPost,
  communityTest as test,
} from '@/__tests__/support/community';

const listBlocks = async (client) => (await client.get('/blocks')).body.items;

test.for(['voice', 'prayer'])(
  "a block from a %s hides all of the author's posts",
  async (type, { author, reader }) => {
    const posts = {
      voice: await createPost(author, 'voice'),
      prayer: await createPost(author, 'prayer'),
    };
    await reader.post('/blocks', posts[type].target);
    expect(await findListedPost(reader, posts.voice)).toBeUndefined();
    expect(await findListedPost(reader, posts.prayer)).toBeUndefined();
  }
);

test('a block hides nothing from the blocked person or from others', async ({
  author,
  reader,
  moderator,
}) => {
  const post = await createPost(author, 'voice');
  const blockerPost = await createPost(reader, 'voice');
  await reader.post('/blocks', post.target);
  expect(await findListedPost(moderator, post)).toBeDefined();
  expect(await findListedPost(author, blockerPost)).toBeDefined();
});

test('a block is listed under the name on the post, without the account id', async ({
  author,
  reader,
}) => {
  const prayer = await createPost(author, 'prayer', { nameShown: 'A friend' });
  await reader.post('/blocks', prayer.target);
  expect(await listBlocks(reader)).toEqual([
    {
      id: expect.not.stringContaining(author.account.id),
      nameShown: 'A friend',
      createdAt: expect.any(String),
    },
  ]);
});

test('a second block of the same person changes nothing', async ({ author, reader }) => {
  const prayer = await createPost(author, 'prayer', { nameShown: 'A friend' });
  const voice = await createPost(author, 'voice');
  await reader.post('/blocks', prayer.target);
  expect((await reader.post('/blocks', voice.target)).status).toBe(204);
  expect(await listBlocks(reader)).toMatchObject([{ nameShown: 'A friend' }]);
});

test('an author cannot avoid a block by deleting the post', async ({ author, reader }) => {
  const post = await createPost(author, 'voice');
  await deletePost(author, post);
  await reader.post('/blocks', post.target);
  expect(await listBlocks(reader)).toHaveLength(1);
});

test('unblocking shows the posts again', async ({ author, reader }) => {
  const post = await createPost(author, 'voice');
  await reader.post('/blocks', post.target);
  await deleteAllBlocks(reader);
  expect(await findListedPost(reader, post)).toBeDefined();
});

test('only the blocker can remove a block', async ({ author, reader }) => {
  await reader.post('/blocks', (await createPost(author, 'voice')).target);
  const [block] = await listBlocks(reader);
  await author.delete(`/blocks/${block.id}`);
  expect(await listBlocks(reader)).toEqual([block]);
});

test('blocking from an unknown post answers not_found', async ({ reader }) => {
  const response = await reader.post('/blocks', { targetType: 'voice', targetId: randomUUID() });
  expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
});
