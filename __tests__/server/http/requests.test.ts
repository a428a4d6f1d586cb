import { afterAll, describe, expect, test } from 'vitest';
import { getOutcome } from '@/__tests__/support/responses';
import { startTestServer } from '@/__tests__/support/test-server';

const { anonymous, signInMember, stop } = await startTestServer({
  environment: { WEB_ORIGINS: 'https://web.wicklight.example/' },
});
afterAll(stop);

describe.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty %s body',
  (type) => {
    test.each([
      ['POST', '/auth/passkey/options', 200],
      ['POST', '/auth/sign-out', 204],
      ['DELETE', '/me', 204],
      ['PUT', '/place', 'invalid_request'],
    ])('to %s %s gets %s', async (method, path, expected) => {
      const member = await signInMember();
      const response = await member.sendRequest(method, path, undefined, { 'content-type': type });
      expect(getOutcome(response)).toBe(expected);
    });
  }
);

test('a body of another type is rejected with the expected type', async () => {
  const { body } = await anonymous.post('/auth/code', {}, { 'content-type': 'text/plain' });
  expect(body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('application/json'),
  });
});

test.each([
  [32 * 1024, 200],
  [32 * 1024 + 1, 'body_too_large'],
])('a body of %i bytes gets %s', async (byteCount, expected) => {
  const text = 'a'.repeat(byteCount - '""'.length);
  expect(getOutcome(await anonymous.post('/auth/passkey/options', text))).toBe(expected);
});

test.each([
  ['/unknown', 'not_found'],
  ['/passkeys/%E0%A4%A', 'invalid_request'],
])('the path %s gets %s', async (path, expected) => {
  expect(getOutcome(await anonymous.delete(path))).toBe(expected);
});

test("an account's responses may not be cached", async () => {
  const { headers } = await (await signInMember()).get('/me');
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['https://web.wicklight.example', true],
  ['https://other.example', false],
])('a preflight from %s is allowed: %s', async (origin, isAllowed) => {
  const preflightHeaders = { origin, 'access-control-request-method': 'PUT' };
  const { headers } = await anonymous.sendRequest('OPTIONS', '/place', undefined, preflightHeaders);
  expect(headers.get('access-control-allow-origin')).toBe(isAllowed ? origin : null);
});
