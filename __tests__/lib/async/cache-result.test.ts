import { expect, it, vi } from 'vitest';
import { cacheResult } from '@/lib/async/cache-result';

it('shares one load among parallel and later calls', async () => {
  let loadCount = 0;
  const getResult = cacheResult(async () => ++loadCount);
  const parallelResults = await Promise.all([getResult(), getResult()]);
  expect([...parallelResults, await getResult()]).toEqual([1, 1, 1]);
});

it('loads again after a rejection', async () => {
  const getResult = cacheResult(
    vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('loaded')
  );
  await expect(getResult()).rejects.toThrow('failed');
  expect(await getResult()).toBe('loaded');
});
