import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { countBlockedQueries, findTablesContaining } from '@/__tests__/support/database';
import { createPush } from '@/__tests__/support/position-push';
import { getOutcome, POLL_OPTIONS } from '@/__tests__/support/responses';
import { createAuthenticator } from '@/__tests__/support/software-authenticator';
import { signInByCode, startTestServer } from '@/__tests__/support/test-server';
import { hashText } from '@/server/auth/hash';

const testServer = await startTestServer();
const { database, signInMember } = testServer;
afterAll(testServer.stop);

let member;
beforeEach(async () => {
  member = await signInMember({ acceptedGuidelines: false });
});

/** Returns the tables that hold the account's id or address, in the clear or hashed. */
async function findAccountTables({ id, email }) {
  const texts = [id, email].flatMap((text) => [text, hashText(text).toString('hex')]);
  const tableNames = [];
  for (const text of texts) tableNames.push(...(await findTablesContaining(database, text)));
  return tableNames;
}

describe('PATCH /me', () => {
  test.each([
    ['  Zoe\u0308 ', 'Zoë'],
    ['🕊'.repeat(30), '🕊'.repeat(30)],
    ["<b>O'Neil</b>", "<b>O'Neil</b>"],
  ])('stores the display name %j', async (displayName, expected) => {
    await member.patch('/me', { displayName });
    expect((await member.get('/me')).body.displayName).toBe(expected);
  });

  test.each(['', ' \u200b', 'a'.repeat(31), 'a\0', null])(
    'rejects the display name %j',
    async (displayName) => {
      const { body } = await member.patch('/me', { displayName });
      expect(body).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining('displayName'),
      });
    }
  );

  test('changes only the editable fields that it is sent', async () => {
    const { body } = await member.patch('/me', { acceptedGuidelines: true, role: 'moderator' });
    expect(body).toEqual({ ...member.account, acceptedGuidelines: true });
    expect((await member.get('/me')).body).toEqual(body);
  });
});

describe('DELETE /me', () => {
  test('removes every row of the account', async () => {
    const { body: options } = await member.post('/passkeys/options');
    await member.post(
      '/passkeys',
      createAuthenticator('http://localhost').createRegistration(options)
    );
    await member.post('/passkeys/options');
    await member.post('/auth/code', { email: member.account.email });
    await member.put('/place', createPush());
    expect(new Set(await findAccountTables(member.account)).size).toBe(8);

    await member.delete('/me');
    expect(await findAccountTables(member.account)).toEqual([]);
    expect(getOutcome(await member.get('/me'))).toBe('unauthenticated');
  });

  test('lets the address start a new account', async () => {
    await member.delete('/me');
    const { account } = await signInByCode(testServer, member.account.email);
    expect(account).toMatchObject({ displayName: null, banned: false });
  });

  test('keeps only the hashed address of a banned account', async () => {
    const banned = await signInMember({ banned: true });
    await banned.delete('/me');
    expect(await findAccountTables(banned.account)).toEqual(['banned_email']);
    expect(await findTablesContaining(database, banned.account.email)).toEqual([]);
  });

  test('passes a ban to each later account at the address', async () => {
    const first = await signInMember({ banned: true });
    await first.delete('/me');
    const second = await signInByCode(testServer, first.account.email);
    await second.delete('/me');
    const third = await signInByCode(testServer, first.account.email);
    expect(third.account.banned).toBe(true);
    expect((await third.get('/me')).body.banned).toBe(true);
  });

  test('passes a ban to a sign-in that overlaps the deletion', async () => {
    const { email } = member.account;
    const deletion = await database.startTransaction().execute();
    await deletion.deleteFrom('account').where('email', '=', email).execute();
    await deletion
      .insertInto('banned_email')
      .values({ email_hash: hashText(email) })
      .execute();
    const signIn = signInByCode(testServer, email);
    await expect.poll(() => countBlockedQueries(database), POLL_OPTIONS).toBe(1);
    await deletion.commit().execute();
    expect((await signIn).account.banned).toBe(true);
  });
});
