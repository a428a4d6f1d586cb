import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  deletePost,
  findListedPost,
  listAllItems,
  POST_ROUTES,
  sendPost,
  communityTest as test,
} from '@/__tests__/support/community';
import { grantPlan } from '@/server/entitlement/entitlements';
import { POST_RATE_LIMIT } from '@/server/posts/create-post';

describe.each(['voice', 'prayer'])('a %s', (type) => {
  const { path, listPath } = POST_ROUTES[type];

  /** Returns the ids, newest first. */
  async function createPosts(testServer, count) {
    const ids = [];
    while (ids.length < count) {
      ids.unshift((await createPost(await testServer.signInMember(), type)).id);
    }
    return ids;
  }

  function sendInParallel(author, count, fields?) {
    return Promise.all(Array.from({ length: count }, () => sendPost(author, type, fields)));
  }

  describe('creating', () => {
    test('shows others exactly the public fields', async ({ author, reader }) => {
      const post = await createPost(author, type);
      expect(await findListedPost(reader, post)).toEqual({
        id: post.id,
        nameShown: 'Reader',
        body: 'Grace and peace.',
        createdAt: new Date(post.createdAt).toISOString(),
        isMine: false,
        status: 'visible',
        ...(type === 'voice'
          ? { ref: '43.3.16' }
          : { isAnswered: false, prayedCount: 0, hasPrayed: false }),
      });
    });

    test('marks it as mine for its author', async ({ author }) => {
      const post = await createPost(author, type);
      expect(post.isMine).toBe(true);
      expect(await findListedPost(author, post)).toEqual(post);
    });

    test.for([
      ['500 emoji', '🙏'.repeat(500), '🙏'.repeat(500)],
      ['500 decomposed accents', 'e\u0301'.repeat(500), 'é'.repeat(500)],
      ['padding and CRLF', '  one\r\ntwo \n', 'one\ntwo'],
      ['markup and quotes', `<b>"a" & 'b'</b> \\ $1 %`, `<b>"a" & 'b'</b> \\ $1 %`],
    ])('stores a body of %s', async ([_name, body, expected], { author, reader }) => {
      const post = await createPost(author, type, { body });
      expect((await findListedPost(reader, post)).body).toBe(expected);
    });

    test.for([
      ['501 characters', 'a'.repeat(501), 'at most 500'],
      ['only white space', ' \n\u00a0', 'empty'],
      ['only a zero-width space', '\u200b', 'empty'],
      ['NUL', 'a\0b', 'NUL'],
    ])('rejects a body with %s', async ([_name, body, expectedMessage], { author }) => {
      const response = await sendPost(author, type, { body });
      expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
      expect(response.body.message).toContain(expectedMessage);
    });

    test.for([
      ['banned', { banned: true }],
      ['plan_required', { hasPlan: false }],
      ['display_name_required', { displayName: null }],
      ['guidelines_required', { acceptedGuidelines: false }],
    ])('answers %s for an account with %o', async ([code, options], { testServer }) => {
      const member = await testServer.signInMember(options);
      expect(await sendPost(member, type)).toMatchObject(createErrorResponse(403, code));
    });

    test('rejects an obscene body and leaves its id usable', async ({ author }) => {
      const id = randomUUID();
      const response = await sendPost(author, type, { id, body: 'fuck you' });
      expect(response).toMatchObject(createErrorResponse(422, 'text_rejected'));
      expect((await sendPost(author, type, { id })).status).toBe(200);
    });

    test('enforces the rate limit exactly under parallel requests', async ({ author, reader }) => {
      const responses = await sendInParallel(author, POST_RATE_LIMIT.maxCount + 3);
      expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(3);
      expect(await listAllItems(reader, listPath)).toHaveLength(POST_RATE_LIMIT.maxCount);
    });
  });

  describe('retrying', () => {
    test('stores one post for more parallel retries than the rate limit', async ({ author }) => {
      const responses = await sendInParallel(author, POST_RATE_LIMIT.maxCount + 3, {
        id: randomUUID(),
      });
      const posts = await listAllItems(author, listPath);
      expect(posts).toHaveLength(1);
      for (const { body } of responses) expect(body).toEqual(posts[0]);
    });

    test('succeeds after the rate limit is reached', async ({ author }) => {
      const [{ body: post }] = await sendInParallel(author, POST_RATE_LIMIT.maxCount);
      expect((await sendPost(author, type, { id: post.id })).body).toEqual(post);
    });

    test('succeeds after the plan has ended', async ({ testServer, author }) => {
      const post = await createPost(author, type);
      await grantPlan(testServer.database, author.account.id, -1);
      expect((await sendPost(author, type, { id: post.id })).body).toEqual(post);
    });

    test('does not recreate a deleted post', async ({ author }) => {
      const post = await createPost(author, type);
      await deletePost(author, post);
      const response = await sendPost(author, type, { id: post.id });
      expect(response).toMatchObject(createErrorResponse(409, 'conflict'));
      expect(await listAllItems(author, listPath)).toEqual([]);
    });

    test("does not replace another member's post with the same id", async ({ author, reader }) => {
      const post = await createPost(author, type);
      const response = await sendPost(reader, type, { id: post.id, body: 'Replaced' });
      expect(response).toMatchObject(createErrorResponse(409, 'conflict'));
      expect(await findListedPost(author, post)).toEqual(post);
    });
  });

  describe('paging', () => {
    test('repeats and skips nothing while others post', async ({ testServer, reader }) => {
      const expectedIds = await createPosts(testServer, 41);
      const pages = [];
      let cursor = '';
      while (cursor !== null) {
        const { body } = await reader.get(`${listPath}&cursor=${cursor}`);
        pages.push(body.items.map(({ id }) => id));
        cursor = body.nextCursor;
        await createPosts(testServer, 2);
      }
      expect(pages.map((page) => page.length)).toEqual([20, 20, 1]);
      expect(pages.flat()).toEqual(expectedIds);
    });

    test('has no next cursor after exactly one page', async ({ author, reader }) => {
      await sendInParallel(author, 20);
      expect((await reader.get(listPath)).body.nextCursor).toBeNull();
    });

    test('continues after the post at the cursor is deleted', async ({ author, reader }) => {
      await sendInParallel(author, 21);
      const { items, nextCursor } = (await reader.get(listPath)).body;
      await author.delete(`${path}/${items.at(-1).id}`);
      expect((await reader.get(`${listPath}&cursor=${nextCursor}`)).body.items).toHaveLength(1);
    });

    test.for(['abc', '-1', '1.5', '9'.repeat(30)])(
      'rejects the cursor %s',
      async (cursor, { reader }) => {
        const response = await reader.get(`${listPath}&cursor=${cursor}`);
        expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
      }
    );
  });

  describe('deleting', () => {
    test('removes it for everyone', async ({ author, reader }) => {
      const post = await createPost(author, type);
      await deletePost(author, post);
      expect(await findListedPost(author, post)).toBeUndefined();
      expect(await findListedPost(reader, post)).toBeUndefined();
    });

    test('erases its body from the database', async ({ testServer, author }) => {
      await deletePost(author, await createPost(author, type));
      const rows = await testServer.database.selectFrom('post').select('body').execute();
      expect(rows).toEqual([{ body: '' }]);
    });

    test('is repeatable', async ({ author }) => {
      const post = await createPost(author, type);
      const responses = await Promise.all([deletePost(author, post), deletePost(author, post)]);
      expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
    });

    test('is forbidden to another member', async ({ author, reader }) => {
      const post = await createPost(author, type);
      expect(await deletePost(reader, post)).toMatchObject(createErrorResponse(403, 'forbidden'));
      expect(await findListedPost(reader, post)).toBeDefined();
    });
  });
});
