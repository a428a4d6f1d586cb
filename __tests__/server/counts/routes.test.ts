import { expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  getCounts,
  JOHN_3_16,
  communityTest as test,
} from '@/__tests__/support/community';

const createRefs = (count) => Array.from({ length: count }, (_, index) => `19.119.${index + 1}`);

test('answers one item for each ref, in the requested order', async ({ author, reader }) => {
  await createPost(author, 'voice');
  await author.put('/amen/43.3.16', { amen: true });
  await reader.put('/amen/1.1.1', { amen: true });
  expect((await reader.get('/counts?refs=43.3.16,67.1.1,1.1.1')).body).toEqual({
    items: [
      { ref: '43.3.16', amenCount: 1, voiceCount: 1, amen: false },
      { ref: '67.1.1', amenCount: 0, voiceCount: 0, amen: false },
      { ref: '1.1.1', amenCount: 1, voiceCount: 0, amen: true },
    ],
    nextCursor: null,
  });
});

test('answers a signed-out reader', async ({ testServer, author }) => {
  await createPost(author, 'voice');
  await author.put('/amen/43.3.16', { amen: true });
  const counts = await getCounts(testServer.anonymous, JOHN_3_16);
  expect(counts).toEqual({ ref: JOHN_3_16, amenCount: 1, voiceCount: 1, amen: false });
});

test('accepts 100 refs', async ({ reader }) => {
  expect((await reader.get(`/counts?refs=${createRefs(100)}`)).body.items).toHaveLength(100);
});

test('rejects 101 refs', async ({ reader }) => {
  const response = await reader.get(`/counts?refs=${createRefs(101)}`);
  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});
