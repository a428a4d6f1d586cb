import { describe, expect } from 'vitest';
import {
  createErrorResponse,
  createPost,
  deletePost,
  findListedPost,
  sendAction,
  sendPost,
  sendReports,
  signInMembers,
  communityTest as test,
} from '@/__tests__/support/community';

describe('nameShown', () => {
  test('may differ from the display name and have 30 characters', async ({ author }) => {
    const nameShown = '🕯'.repeat(30);
    expect(await createPost(author, 'prayer', { nameShown })).toMatchObject({ nameShown });
  });

  test.for([
    ['a'.repeat(31), 400, 'invalid_request'],
    [' ', 400, 'invalid_request'],
    ['Fils de pute', 422, 'text_rejected'],
  ])('is rejected as "%s"', async ([nameShown, status, code], { author }) => {
    const response = await sendPost(author, 'prayer', { nameShown });
    expect(response).toMatchObject(createErrorResponse(status, code));
  });
});

describe('POST /prayers/:id/prayed', () => {
  test('answers with the count', async ({ author, reader }) => {
    const { id } = await createPost(author, 'prayer');
    const { body } = await reader.post(`/prayers/${id}/prayed`);
    expect(body).toEqual({ prayedCount: 1, hasPrayed: true });
  });

  test('counts each person once under parallel taps', async ({ testServer, author }) => {
    const prayer = await createPost(author, 'prayer');
    const members = await signInMembers(testServer, 5);
    const taps = [...members, ...members, ...members];
    await Promise.all(taps.map((member) => member.post(`/prayers/${prayer.id}/prayed`)));
    expect((await findListedPost(author, prayer)).prayedCount).toBe(5);
  });

  test('sets hasPrayed only for the person who prayed', async ({ author, reader }) => {
    const prayer = await createPost(author, 'prayer');
    await reader.post(`/prayers/${prayer.id}/prayed`);
    expect((await findListedPost(reader, prayer)).hasPrayed).toBe(true);
    expect((await findListedPost(author, prayer)).hasPrayed).toBe(false);
  });

  test('does not count for a prayer that the caller cannot see', async ({
    author,
    reader,
    moderator,
  }) => {
    const prayer = await createPost(author, 'prayer');
    await sendAction(moderator, prayer, 'hide');
    const response = await reader.post(`/prayers/${prayer.id}/prayed`);
    expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
    expect((await findListedPost(author, prayer)).prayedCount).toBe(0);
  });

  test('does not accept the id of a Voice', async ({ author, reader }) => {
    const { id } = await createPost(author, 'voice');
    expect((await reader.post(`/prayers/${id}/prayed`)).status).toBe(404);
  });
});

describe('PATCH /prayers/:id', () => {
  const setAnswered = (client, { id }, isAnswered) =>
    client.patch(`/prayers/${id}`, { isAnswered });

  test('marks and unmarks a prayer as answered', async ({ author }) => {
    const prayer = await createPost(author, 'prayer');
    for (const isAnswered of [true, true, false]) {
      const { body } = await setAnswered(author, prayer, isAnswered);
      expect(body).toEqual({ ...prayer, isAnswered });
    }
  });

  test('does not unhide a prayer', async ({ testServer, author, reader }) => {
    const prayer = await createPost(author, 'prayer');
    await sendReports(testServer, prayer, 3);
    const { body } = await setAnswered(author, prayer, true);
    expect(body).toMatchObject({ isAnswered: true, status: 'under_review' });
    expect(await findListedPost(reader, prayer)).toBeUndefined();
  });

  test('is remembered through hiding and restoring', async ({ author, reader, moderator }) => {
    const prayer = await createPost(author, 'prayer');
    await setAnswered(author, prayer, true);
    await sendAction(moderator, prayer, 'hide');
    await sendAction(moderator, prayer, 'dismiss');
    expect((await findListedPost(reader, prayer)).isAnswered).toBe(true);
  });

  test('answers not_found for a deleted prayer', async ({ author }) => {
    const prayer = await createPost(author, 'prayer');
    await deletePost(author, prayer);
    expect((await setAnswered(author, prayer, true)).status).toBe(404);
  });
});
