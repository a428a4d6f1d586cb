import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@/__tests__/support/test-server';

test('openapi.json equals what the routes generate', async () => {
  const { server, stop } = await startTestServer();
  onTestFinished(stop);
  const committedDocument = JSON.parse(readFileSync('openapi.json', 'utf8'));
  expect(committedDocument, 'run `npm run api`').toEqual(server.swagger());
});
