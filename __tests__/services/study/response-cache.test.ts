import { expect, it } from 'vitest';
import { openTestDatabase } from '@/__tests__/support/sqlite';
import { createResponseCache } from '@/services/study/response-cache';

// 100 bytes in UTF-8.
const RESPONSE = { etag: '"1"', json: 'é'.repeat(50) };

async function createFullCache() {
  const cache = createResponseCache(async () => openTestDatabase(), 300);
  for (const key of ['a', 'b', 'c']) await cache.writeResponse(key, RESPONSE);
  return cache;
}

async function listCachedKeys(cache) {
  const keys = ['a', 'b', 'c', 'd'];
  const responses = await Promise.all(keys.map(cache.readResponse));
  return keys.filter((_key, index) => responses[index]);
}

it('evicts the oldest response once it is over its size', async () => {
  const cache = await createFullCache();
  await cache.writeResponse('d', RESPONSE);
  expect(await listCachedKeys(cache)).toEqual(['b', 'c', 'd']);
});

it('keeps an old response that was used recently', async () => {
  const cache = await createFullCache();
  await cache.markUsed('a');
  await cache.writeResponse('d', RESPONSE);
  expect(await listCachedKeys(cache)).toEqual(['a', 'c', 'd']);
});
