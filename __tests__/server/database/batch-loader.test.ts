import { expect, test, vi } from 'vitest';
import { createBatchLoader } from '@/server/database/batch-loader';

function createDoublingLoader() {
  const loadBatch = vi.fn(async (keys) => keys.map((key) => key * 2));
  return { loadBatch, loadKey: createBatchLoader(loadBatch) };
}

test('concurrent calls share a batch, and each gets its own value', async () => {
  const { loadBatch, loadKey } = createDoublingLoader();
  expect(await Promise.all([3, 1, 3].map(loadKey))).toEqual([6, 2, 6]);
  expect(loadBatch).toHaveBeenCalledOnce();
});

test('a call does not join a batch that has started', async () => {
  const { loadBatch, loadKey } = createDoublingLoader();
  loadBatch.mockReturnValueOnce(new Promise(() => {}));
  void loadKey(1);
  await vi.waitUntil(() => loadBatch.mock.lastCall);
  expect(await loadKey(1)).toBe(2);
});

test('a failed batch rejects only its own calls', async () => {
  const { loadBatch, loadKey } = createDoublingLoader();
  loadBatch.mockRejectedValueOnce(new Error('failed'));
  const results = await Promise.allSettled([1, 2].map(loadKey));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await loadKey(3)).toBe(6);
});
