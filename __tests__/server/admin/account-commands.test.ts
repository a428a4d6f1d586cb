import { differenceInHours } from 'date-fns/differenceInHours';
import { afterAll, expect, test } from 'vitest';
import { runCommand } from '@/__tests__/support/release-server';
import { signInByCode, startTestServer } from '@/__tests__/support/test-server';

const NPM_RUN_ADMIN = ['npm', 'run', '--silent', 'admin', '--'];

const testServer = await startTestServer();
afterAll(testServer.stop);

function runAdmin(...args) {
  return runCommand([...NPM_RUN_ADMIN, ...args], { DATABASE_URL: testServer.databaseUrl });
}

test('grant-plan gives a year to an address that has not signed in yet', async () => {
  expect(await runAdmin('grant-plan', ' Ana@Example.org ')).toEqual({
    exitCode: 0,
    output: 'Granted ana@example.org a plan for 365 days.',
  });
  const member = await signInByCode(testServer, 'ana@example.org');
  const { isActive, plan } = (await member.get('/entitlement')).body;
  expect(isActive).toBe(true);
  expect(differenceInHours(plan.expiresAt, Date.now(), { roundingMethod: 'round' })).toBe(365 * 24);
});

test('grant-plan --days 0 ends a grant', async () => {
  const member = await testServer.signInMember();
  await runAdmin('grant-plan', member.account.email, '--days', '0');
  expect((await member.get('/entitlement')).body.isActive).toBe(false);
});

test.each([
  ['user', [], 200],
  ['moderator', ['--revoke'], 403],
])('make-moderator changes the access of a signed-in %s', async (role, flags, expectedStatus) => {
  const member = await testServer.signInMember({ role });
  await runAdmin('make-moderator', member.account.email, ...flags);
  expect((await member.get('/moderation/queue')).status).toBe(expectedStatus);
});

test.each([
  [['make-moderator', 'ana'], 'Expected an email address.'],
  [['grant-plan', 'ana@example.org', '--days', 'ten'], 'Expected 0 to 9999.'],
])('%j fails and names the cause', async (args, message) => {
  expect(await runAdmin(...args)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  });
});

test('a missing DATABASE_URL is named', async () => {
  const result = await runCommand([...NPM_RUN_ADMIN, 'grant-plan', 'ana@example.org'], {});
  expect(result).toEqual({ exitCode: 1, output: 'DATABASE_URL is not set' });
});
