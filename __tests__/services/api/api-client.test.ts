import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, vi } from 'vitest';
import { createApiClient } from '@/services/api/api-client';
import { getAccount } from '@/services/api/generated';

it.for([
  ["a portal's HTML", 200, '<h1>Guest Wi-Fi</h1>', 'unreachable'],
  ['truncated JSON', 200, '{"id":', 'unreachable'],
  ['an empty body', 200, '', 'unreachable'],
  ["a proxy's 401", 401, '{"error":"proxy login"}', 'unreachable'],
  ["the server's 503", 503, '{"code":"unavailable"}', 'unavailable'],
  ["the server's 401", 401, '{"code":"unauthenticated"}', 'unauthenticated'],
])('classifies %s', async ([, status, body, expectedCode], { onTestFinished }) => {
  const server = createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const credentials = { getToken: async () => 'token', onUnauthenticated: vi.fn() };
  const client = createApiClient(
    { apiUrl: `http://127.0.0.1:${server.address().port}`, language: 'en' },
    credentials
  );

  await expect(getAccount({ client })).rejects.toMatchObject({ code: expectedCode });
  expect(credentials.onUnauthenticated).toHaveBeenCalledTimes(
    expectedCode === 'unauthenticated' ? 1 : 0
  );
});
