import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createPush } from '@/__tests__/support/position-push';
import { sendInParallel } from '@/__tests__/support/responses';
import { startTestServer } from '@/__tests__/support/test-server';
import { NOW } from '@/server/database/time';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

const { database, signInMember, stop } = await startTestServer();
afterAll(stop);

let member;
beforeEach(async () => {
  member = await signInMember();
});

const pushPosition = async (fields) => (await member.put('/place', createPush(fields))).body;
const pullPosition = async () => (await member.get('/place')).body;

async function getServerTime() {
  const { now } = await database.selectNoFrom(NOW.as('now')).executeTakeFirstOrThrow();
  return Date.parse(now);
}

test("an account does not see another's position", async () => {
  await pushPosition();
  expect((await (await signInMember()).get('/place')).status).toBe(204);
});

describe.each([
  ['correct', 0],
  ['a year fast', 365 * DAY_MS],
  ['a day slow', -DAY_MS],
])('from a phone whose clock is %s', (_name, clockOffsetMs) => {
  test('a reading is dated on the server clock', async () => {
    const before = await getServerTime();
    const { updatedAt } = await pushPosition({ ageMs: HOUR_MS, clockOffsetMs });
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(before - HOUR_MS);
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual((await getServerTime()) - HOUR_MS);
  });

  test('a later reading wins', async () => {
    await pushPosition({ verse: 1, ageMs: HOUR_MS });
    expect((await pushPosition({ verse: 2, clockOffsetMs })).verse).toBe(2);
  });

  test('an earlier reading is answered with the unchanged winner', async () => {
    const winner = await pushPosition({ verse: 2 });
    expect(await pushPosition({ verse: 1, ageMs: HOUR_MS, clockOffsetMs })).toEqual(winner);
  });

  test('a reading loses to a later one from another phone', async () => {
    await pushPosition({ verse: 1, ageMs: HOUR_MS, clockOffsetMs });
    expect((await pushPosition({ verse: 2 })).verse).toBe(2);
  });
});

test('no position is dated in the future', async () => {
  const { updatedAt } = await pushPosition({ ageMs: -DAY_MS });
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(await getServerTime());
});

test('the most distant pair of dates is stored as an old reading', async () => {
  const dates = { updatedAt: '0000-01-01T00:00:00Z', sentAt: '9999-12-31T23:59:59-12:00' };
  expect(Date.parse((await pushPosition(dates)).updatedAt)).toBeLessThan(Date.now() - DAY_MS);
});

test('the latest of parallel pushes wins, and no answer is older than its push', async () => {
  const getVerse = (index) => 1 + ((index * 7) % 30);
  const answers = await sendInParallel(30, (index) =>
    pushPosition({ verse: getVerse(index), ageMs: (30 - getVerse(index)) * HOUR_MS })
  );
  expect(answers.every(({ verse }, index) => verse >= getVerse(index))).toBe(true);
  expect((await pullPosition()).verse).toBe(30);
});

test.each([
  ['Douay-Rheims Psalm 22:4', 'dra', 19, 22, 4],
  ['Douay-Rheims Psalm 118:176', 'dra', 19, 118, 176],
  ['Douay-Rheims Tobit 1:1', 'dra', 67, 1, 1],
  ['Segond Psalm 51:21', 'lsg1910', 19, 51, 21],
])('keeps %s in its own numbering', async (_name, translationId, book, chapter, verse) => {
  await pushPosition({ translationId, book, chapter, verse });
  expect(await pullPosition()).toMatchObject({ translationId, book, chapter, verse });
});

test.each([
  ['KJV Tobit 1:1', 'kjv', 67, 1, 1],
  ['KJV John 3:37', 'kjv', 43, 3, 37],
  ['KJV John 22:1', 'kjv', 43, 22, 1],
  ['the prologue of Lamentations in the KJV', 'kjv', 25, 0, 1],
  ['Douay-Rheims Psalm 22:20', 'dra', 19, 22, 20],
  ['Douay-Rheims Psalm 119:176', 'dra', 19, 119, 176],
  ['a book that exists only in refs', 'dra', 74, 11, 2],
  ['book 0', 'kjv', 0, 1, 1],
])('rejects %s', async (_name, translationId, book, chapter, verse) => {
  expect(await pushPosition({ translationId, book, chapter, verse })).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('do not name a verse of the translation'),
  });
});
