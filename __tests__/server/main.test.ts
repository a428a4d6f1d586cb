import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { sendPost } from '@/__tests__/support/community';
import { countBlockedQueries, openTemporaryDatabase } from '@/__tests__/support/database';
import { createPush } from '@/__tests__/support/position-push';
import {
  createReleaseEnvironment,
  NPM_RUN_SERVER,
  runCommand,
  startReleaseServer,
} from '@/__tests__/support/release-server';
import { getOutcome, POLL_OPTIONS } from '@/__tests__/support/responses';
import {
  REJECTED_RECIPIENT,
  STALLED_RECIPIENT,
  startSmtpListener,
} from '@/__tests__/support/smtp-listener';
import { signInByCode } from '@/__tests__/support/test-server';
import { encodeLocalProof } from '@/dev/billing/local-proof';
import { grantPlan } from '@/server/entitlement/entitlements';

const { url: databaseUrl, database, drop } = await openTemporaryDatabase();
afterAll(drop);
const smtpListener = await startSmtpListener();
afterAll(smtpListener.stop);
const server = await startReleaseServer(databaseUrl, smtpListener, {
  command: NPM_RUN_SERVER,
  environment: { LOG_LEVEL: 'debug' },
});
afterAll(() => server.stop());

describe('start', () => {
  test('names every missing setting in one line', async () => {
    expect(await runCommand(NPM_RUN_SERVER, { DATABASE_URL: databaseUrl })).toEqual({
      exitCode: 1,
      output:
        'The server did not start: PUBLIC_URL is not set; SMTP_URL is not set; MAIL_FROM is not set',
    });
  });

  test('says why it cannot use the database', async () => {
    const missingUrl = new URL(databaseUrl);
    missingUrl.pathname += '_missing';
    const environment = createReleaseEnvironment(missingUrl.href, smtpListener.url);
    expect(await runCommand(NPM_RUN_SERVER, environment)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^The server did not start: PostgreSQL .*_missing.*$/),
    });
  });
});

describe('mail', () => {
  test('arrives by SMTP with a code that signs in', async () => {
    const email = "o'neil+bible@example.org";
    await server.anonymous.post('/auth/code', { email }, { 'accept-language': 'es' });
    expect(smtpListener.mails.at(-1)).toEqual({
      to: email,
      from: { name: 'Wicklight', address: 'signin@wicklight.example' },
      subject: 'Tu código de acceso a Wicklight',
      text: expect.stringContaining('iniciar sesión'),
    });
    const code = server.getLastCode(email);
    expect(getOutcome(await server.anonymous.post('/auth/verify', { email, code }))).toBe(200);
  });

  test.each([REJECTED_RECIPIENT, STALLED_RECIPIENT])(
    'to %s is reported as failed',
    async (email) => {
      expect(getOutcome(await server.anonymous.post('/auth/code', { email }))).toBe('mail_failed');
    }
  );
});

test('a test login has no role and no plan', async () => {
  const member = await signInByCode(server, 'moderator@example.org');
  expect(member.account.role).toBe('user');
  expect((await member.get('/entitlement')).body.isActive).toBe(false);
});

test('a local proof is rejected', async () => {
  const member = await signInByCode(server);
  const plan = {
    product: 'yearly',
    status: 'active',
    expiresAt: '2099-01-01T00:00:00Z',
    willRenew: true,
  };
  const response = await member.post('/entitlement', encodeLocalProof({ purchaseId: '1', plan }));
  expect(getOutcome(response)).toBe('proof_rejected');
});

test('the log has no code, token, address or post, even for failed requests', async () => {
  const logOffset = server.getOutput().length;
  const member = await signInByCode(server);
  const { id, email } = member.account;
  await server.anonymous.post('/auth/code', { email: REJECTED_RECIPIENT });
  await member.get(`/unknown/${email}?token=${member.token}`);
  await member.patch('/me', { displayName: 'Reader', acceptedGuidelines: true });
  await grantPlan(database, id, 1);
  // Makes PostgreSQL quote the post in its error message.
  await sql`alter table post add check (body::integer > 0)`.execute(database);
  const response = await sendPost(member, 'prayer', { body: 'confidential\n    at confidential' });
  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'The server failed to handle the request.',
  });

  await expect.poll(server.getOutput, POLL_OPTIONS).toContain('internal_error');
  const log = server
    .getOutput()
    .slice(logOffset)
    .replace(/"(time|pid)":\d+/g, '');
  expect(log).toContain('mail_failed');
  const secrets = [
    server.getLastCode(email),
    member.token,
    '@example.org',
    '127.0.0.1',
    'confidential',
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('SIGTERM refuses new connections, completes a running request and exits with 0', async () => {
  const instance = await startReleaseServer(databaseUrl, smtpListener, { command: NPM_RUN_SERVER });
  onTestFinished(() => instance.stop());
  const member = await signInByCode(instance);

  const { push, exit } = await database.transaction().execute(async (transaction) => {
    await sql`lock table reading_position`.execute(transaction);
    const push = member.put('/place', createPush());
    await expect.poll(() => countBlockedQueries(database), POLL_OPTIONS).toBe(1);
    const exit = instance.stop();
    const getErrorCode = () => member.get('/health').catch((error) => error.cause.code);
    await expect.poll(getErrorCode, POLL_OPTIONS).toBe('ECONNREFUSED');
    return { push, exit };
  });
  expect(getOutcome(await push)).toBe(200);
  expect(await exit).toBe(0);
});
