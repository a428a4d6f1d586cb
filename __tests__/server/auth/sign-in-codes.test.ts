import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { ageRows } from '@/__tests__/support/database';
import { countOutcomes, getOutcome, sendInParallel } from '@/__tests__/support/responses';
import { createUniqueEmail, startTestServer } from '@/__tests__/support/test-server';
import { extractSignInCode } from '@/dev/server/sign-in-code';

let instances;
let database;
let email;
let requestCount = 0;
const mailer = { sendMail: vi.fn() };

beforeAll(async () => {
  const options = { mailer, environment: { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '4' } };
  const first = await startTestServer(options);
  instances = [await startTestServer({ ...options, databaseUrl: first.databaseUrl }), first];
  database = first.database;
});
afterAll(async () => {
  for (const instance of instances) await instance.stop();
});
beforeEach(async () => {
  email = createUniqueEmail();
  mailer.sendMail.mockReset();
  await database.deleteFrom('rate_limit').execute();
});

/** Alternates between two instances, so that every rule below must hold across them. */
function sendPost(path, body, headers?) {
  return instances[requestCount++ % 2].anonymous.post(path, body, headers);
}

const requestCode = (address = email) => sendPost('/auth/code', { email: address });
const verifyCode = (code, address = email) => sendPost('/auth/verify', { email: address, code });
const getLastMail = () => mailer.sendMail.mock.lastCall[0];

async function receiveCode(address = email) {
  expect((await requestCode(address)).status).toBe(204);
  return extractSignInCode(getLastMail());
}

function sendWrongGuesses(count, correctCode) {
  return sendInParallel(count, () => verifyCode(correctCode === '000000' ? '000001' : '000000'));
}

async function sendTenWrongGuesses() {
  await sendWrongGuesses(5, await receiveCode());
  await sendWrongGuesses(5, await receiveCode());
}

describe('a code', () => {
  test('creates an account and returns a 256-bit token', async () => {
    const { body } = await verifyCode(await receiveCode());
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
    expect(body.user).toMatchObject({ email, displayName: null, role: 'user', banned: false });
  });

  test('opens one account however the address and the code are typed', async () => {
    const { account } = await instances[0].signInMember({ email: 'ana@example.org' });
    const code = await receiveCode(' Ana@Example.org ');
    const { body } = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, 'ANA@example.org');
    expect(getLastMail().to).toBe('ana@example.org');
    expect(body.user).toEqual(account);
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes', 'code_expired'],
  ])('that is %s old gets %s', async (age, expected) => {
    const code = await receiveCode();
    await ageRows(database, 'sign_in_code', age);
    expect(getOutcome(await verifyCode(code))).toBe(expected);
  });

  test('works once among parallel requests', async () => {
    const code = await receiveCode();
    const responses = await sendInParallel(8, () => verifyCode(code));
    expect(countOutcomes(responses)).toEqual({ 200: 1, code_expired: 7 });
  });

  test.each([
    [4, 200],
    [5, 'code_expired'],
  ])('after %i wrong guesses gets %s', async (guessCount, expected) => {
    const code = await receiveCode();
    await sendWrongGuesses(guessCount, code);
    expect(getOutcome(await verifyCode(code))).toBe(expected);
  });

  test('is compared with only five of many parallel guesses', async () => {
    const responses = await sendWrongGuesses(9, await receiveCode());
    expect(countOutcomes(responses)).toEqual({ code_incorrect: 5, code_expired: 4 });
  });

  test('is replaced by a newer one', async () => {
    const olderCode = await receiveCode();
    const newerCode = await receiveCode();
    expect(getOutcome(await verifyCode(olderCode))).toBe('code_incorrect');
    expect(getOutcome(await verifyCode(newerCode))).toBe(200);
  });

  test('does not work for another address', async () => {
    await receiveCode();
    const otherCode = await receiveCode(createUniqueEmail());
    expect(getOutcome(await verifyCode(otherCode))).toBe('code_incorrect');
  });

  test('is stored only as a hash, like its address', async () => {
    const code = await receiveCode();
    const rows = await database.selectFrom('sign_in_code').selectAll().execute();
    const storedText = rows.flatMap(Object.values).join();
    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(email);
  });
});

test('the responses are the same with and without an account', async () => {
  const { account } = await instances[0].signInMember();
  async function collectResponses(address) {
    const responses = [
      await verifyCode('000000', address),
      await requestCode(address),
      await verifyCode('000000', address),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }
  expect(await collectResponses(account.email)).toEqual(await collectResponses(email));
});

describe('the mail', () => {
  test.each([
    ['es-MX', 'Tu código de acceso a Wicklight'],
    ['de-DE, FR-ca;q=0.8, en;q=0.5', 'Votre code de connexion Wicklight'],
    ['ja', 'Your Wicklight sign-in code'],
  ])('follows Accept-Language: %s', async (languages, subject) => {
    await sendPost('/auth/code', { email }, { 'accept-language': languages });
    expect(getLastMail().subject).toBe(subject);
  });

  test('that fails leaves the earlier code valid', async () => {
    const code = await receiveCode();
    mailer.sendMail.mockRejectedValue(new Error('rejected'));
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
    expect(getOutcome(await verifyCode(code))).toBe(200);
  });

  test('that fails does not count against the address', async () => {
    mailer.sendMail.mockRejectedValue(new Error('rejected'));
    await sendInParallel(5, () => requestCode());
    mailer.sendMail.mockReset();
    expect(getOutcome(await requestCode())).toBe(204);
  });
});

describe('limits', () => {
  test('an address gets five mails', async () => {
    const responses = await sendInParallel(8, () => requestCode());
    expect(countOutcomes(responses)).toEqual({ 204: 5, rate_limited: 3 });
    expect(mailer.sendMail).toHaveBeenCalledTimes(5);
  });

  test('a request succeeds again after Retry-After', async () => {
    await sendInParallel(5, () => requestCode());
    const { status, headers } = await requestCode();
    expect(status).toBe(429);
    await ageRows(database, 'rate_limit', `${headers.get('retry-after')} seconds`);
    expect(getOutcome(await requestCode())).toBe(204);
  });

  test('an IP address may request 60 codes', async () => {
    const responses = await sendInParallel(62, () => requestCode(createUniqueEmail()));
    expect(countOutcomes(responses)).toEqual({ 204: 60, rate_limited: 2 });
  });

  test('an IP address may guess wrong 50 times', async () => {
    const responses = await sendInParallel(52, () => verifyCode('000000', createUniqueEmail()));
    expect(countOutcomes(responses)).toEqual({ code_expired: 50, rate_limited: 2 });
  });

  test('ten wrong guesses in an hour count across reissued codes', async () => {
    await sendTenWrongGuesses();
    const code = await receiveCode();
    expect(getOutcome(await verifyCode(code))).toBe('rate_limited');
    await ageRows(database, 'rate_limit', '1 hour');
    expect(getOutcome(await verifyCode(code))).toBe(200);
  });

  test('twenty wrong guesses in a day count across hours', async () => {
    for (let hour = 0; hour < 2; hour++) {
      await sendTenWrongGuesses();
      await ageRows(database, 'rate_limit', '1 hour');
    }
    expect(getOutcome(await verifyCode(await receiveCode()))).toBe('rate_limited');
  });

  test('a correct code does not count as a guess', async () => {
    await sendWrongGuesses(9, await receiveCode());
    await verifyCode(await receiveCode());
    expect(getOutcome(await verifyCode(await receiveCode()))).toBe(200);
  });
});
