import { afterAll, expect, test } from 'vitest';
import { ageRows, findTablesContaining } from '@/__tests__/support/database';
import { getOutcome, sendInParallel } from '@/__tests__/support/responses';
import { createTestClient, signInByCode, startTestServer } from '@/__tests__/support/test-server';

const testServer = await startTestServer();
const { database, anonymous, signInMember } = testServer;
afterAll(testServer.stop);

test('a token is stored only as a hash', async () => {
  const { token } = await signInByCode(testServer);
  const tokenHex = Buffer.from(token, 'base64url').toString('hex');
  expect(await findTablesContaining(database, token)).toEqual([]);
  expect(await findTablesContaining(database, tokenHex)).toEqual([]);
});

test('a token expires after 90 unused days', async () => {
  const member = await signInMember();
  await ageRows(database, 'session', '90 days');
  expect(getOutcome(await member.get('/me'))).toBe('unauthenticated');
});

test('use extends a token', async () => {
  const member = await signInMember();
  await ageRows(database, 'session', '89 days');
  await member.get('/me');
  await ageRows(database, 'session', '89 days');
  expect(getOutcome(await member.get('/me'))).toBe(200);
});

test('each of many parallel requests gets the account of its own token', async () => {
  const members = await sendInParallel(10, () => signInMember());
  const clients = [...members, createTestClient(testServer.url, 'unknown'), ...members];
  const responses = await Promise.all(clients.map((client) => client.get('/me')));
  expect(responses.map(({ body }) => body.id)).toEqual(clients.map(({ account }) => account?.id));
});

test('sign-out ends only the token that sends it', async () => {
  const phone = await signInMember();
  const tablet = await signInMember({ email: phone.account.email });
  await phone.post('/auth/sign-out');
  expect(getOutcome(await phone.get('/me'))).toBe('unauthenticated');
  expect(getOutcome(await tablet.get('/me'))).toBe(200);
});

test.each(['', 'Bearer', 'Bearer unknown', 'Bearer a b', 'Basic YTpi'])(
  'the authorization %j gets a 401',
  async (authorization) => {
    const response = await anonymous.get('/me', { authorization });
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  }
);
