import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@/__tests__/support/test-server';
import { createTemporaryDatabase } from '@/dev/server/dev-databases';

const { url: databaseUrl, drop } = await createTemporaryDatabase();
afterAll(drop);

test.each([
  ['ignore X-Forwarded-For by default', '', ['192.0.2.1', '192.0.2.2'], 1],
  ['ignore it from an untrusted peer', '10.0.0.0/8', ['192.0.2.1', '192.0.2.2'], 1],
  ['use it from a trusted proxy', '127.0.0.0/8', ['192.0.2.1', '192.0.2.2'], 2],
  ['ignore what a client prepends to it', '127.0.0.1', ['192.0.2.1', '192.0.2.2, 192.0.2.1'], 1],
  ['treat an IPv6 /64 as one client', '127.0.0.1', ['2001:db8::1', '2001:db8::2:2'], 1],
  ['separate two IPv6 /64s', '127.0.0.1', ['2001:db8:0:1::1', '2001:db8:0:2::1'], 2],
  ['separate IPv4-mapped addresses', '127.0.0.1', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 2],
])('limits by IP %s', async (_name, TRUSTED_PROXIES, headerValues, expectedCounterCount) => {
  const { anonymous, database, stop } = await startTestServer({
    databaseUrl,
    environment: { TRUSTED_PROXIES },
  });
  onTestFinished(stop);
  for (const headerValue of headerValues) {
    await anonymous.post('/auth/passkey/options', undefined, { 'x-forwarded-for': headerValue });
  }
  const counters = await database.deleteFrom('rate_limit').returningAll().execute();
  expect(counters).toHaveLength(expectedCounterCount);
});
