import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ageRows } from '@/__tests__/support/database';
import { countOutcomes, getOutcome, sendInParallel } from '@/__tests__/support/responses';
import { createAuthenticator } from '@/__tests__/support/software-authenticator';
import { createTestClient, startTestServer } from '@/__tests__/support/test-server';

const ORIGIN = 'https://wicklight.example';
const FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;
const INVALID_RESPONSES = [
  ['another origin', { origin: 'https://other.example' }],
  ['another Android certificate', { origin: `android:apk-key-hash:${'A'.repeat(43)}` }],
  ['another relying party', { rpId: 'other.example' }],
  ['a challenge that was never issued', { challenge: 'AAAA' }],
  ['no user verification', { isVerified: false }],
];

const { url, database, anonymous, signInMember, stop } = await startTestServer({
  environment: {
    PUBLIC_URL: `${ORIGIN}/`,
    APPLE_APP_IDS: 'ABCDE12345.app.wicklight',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
afterAll(stop);

let member;
let authenticator;
beforeEach(async () => {
  member = await signInMember();
  authenticator = createAuthenticator(ORIGIN);
});

async function createRegistration(overrides?, client = member) {
  return authenticator.createRegistration((await client.post('/passkeys/options')).body, overrides);
}

async function registerPasskey(overrides?, client = member) {
  return getOutcome(await client.post('/passkeys', await createRegistration(overrides, client)));
}

async function createAssertion(overrides?, signer = authenticator) {
  return signer.createAssertion((await anonymous.post('/auth/passkey/options')).body, overrides);
}

const sendAssertion = (assertion) => anonymous.post('/auth/passkey/verify', assertion);
const signIn = async (overrides?) => sendAssertion(await createAssertion(overrides));
const listPasskeys = async (client = member) => (await client.get('/passkeys')).body.items;

describe('registration', () => {
  test.each(['none', 'packed'])('accepts the attestation format %s', async (format) => {
    expect(await registerPasskey({ format })).toBe(204);
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: null }]);
  });

  test.each([...INVALID_RESPONSES, ['an unrequested attestation', { format: 'android-key' }]])(
    'rejects %s',
    async (_name, overrides) => {
      expect(await registerPasskey(overrides)).toBe('passkey_rejected');
      expect(await listPasskeys()).toEqual([]);
    }
  );

  test("rejects another account's challenge", async () => {
    const registration = await createRegistration({}, await signInMember());
    expect(getOutcome(await member.post('/passkeys', registration))).toBe('passkey_rejected');
  });

  test('does not move a credential to another account', async () => {
    await registerPasskey();
    expect(await registerPasskey({}, await signInMember())).toBe('conflict');
    expect((await signIn()).body.user).toEqual(member.account);
  });

  test('asks for a new, discoverable, verified credential without extensions', async () => {
    await registerPasskey();
    const { body } = await member.post('/passkeys/options');
    expect(body).toMatchObject({
      rp: { id: 'wicklight.example' },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: authenticator.id }],
    });
    expect(body).not.toHaveProperty('extensions');
  });
});

describe('sign-in', () => {
  beforeEach(async () => {
    await registerPasskey();
  });

  test.each([ORIGIN, ANDROID_ORIGIN])('returns a working token to %s', async (origin) => {
    const { body } = await signIn({ origin });
    expect((await createTestClient(url, body.token).get('/me')).body).toEqual(member.account);
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: expect.any(String) }]);
  });

  test.each(INVALID_RESPONSES)('rejects %s', async (_name, overrides) => {
    expect(getOutcome(await signIn(overrides))).toBe('passkey_rejected');
  });

  test('rejects the signature of another key', async () => {
    const assertion = await createAssertion({}, createAuthenticator(ORIGIN));
    const { id } = authenticator;
    expect(getOutcome(await sendAssertion({ ...assertion, id, rawId: id }))).toBe(
      'passkey_rejected'
    );
  });

  test('accepts a response once among parallel requests', async () => {
    const assertion = await createAssertion();
    const responses = await sendInParallel(4, () => sendAssertion(assertion));
    expect(countOutcomes(responses)).toEqual({ 200: 1, passkey_rejected: 3 });
  });

  test('rejects a challenge after five minutes', async () => {
    const assertion = await createAssertion();
    await ageRows(database, 'passkey_challenge', '5 minutes');
    expect(getOutcome(await sendAssertion(assertion))).toBe('passkey_rejected');
  });

  test('rejects a signature counter that did not increase', async () => {
    expect(getOutcome(await signIn({ counter: 5 }))).toBe(200);
    expect(getOutcome(await signIn({ counter: 5 }))).toBe('passkey_rejected');
  });

  test('rejects a removed passkey', async () => {
    const [{ id }] = await listPasskeys();
    await member.delete(`/passkeys/${id}`);
    expect(getOutcome(await signIn())).toBe('passkey_rejected');
  });
});

test('another account can neither list nor remove a passkey', async () => {
  await registerPasskey();
  const [{ id }] = await listPasskeys();
  const otherMember = await signInMember();
  expect(await listPasskeys(otherMember)).toEqual([]);
  expect(getOutcome(await otherMember.delete(`/passkeys/${id}`))).toBe('not_found');
});

describe('association files', () => {
  test('name the iOS app', async () => {
    const { headers, body } = await anonymous.get('/.well-known/apple-app-site-association');
    expect(headers.get('content-type')).toContain('application/json');
    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.wicklight'] } });
  });

  test('name the Android app', async () => {
    expect((await anonymous.get('/.well-known/assetlinks.json')).body).toMatchObject([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: { package_name: 'app.wicklight', sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ]);
  });
});
