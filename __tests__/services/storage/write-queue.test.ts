import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createWriteQueue } from '@/services/storage/write-queue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const createFailingWrite = () => vi.fn().mockRejectedValue(new Error('The disk is full'));

it('skips a waiting write that a later one replaces', async () => {
  const queue = createWriteQueue(vi.fn());
  const written = [];
  for (const value of [1, 2, 3]) queue.enqueue('key', async () => written.push(value));
  await queue.flush();
  expect(written).toEqual([1, 3]);
});

it('retries a failed write until it succeeds', async () => {
  const write = vi.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  createWriteQueue(vi.fn()).enqueue('key', write);
  await vi.runAllTimersAsync();
  expect(write).toHaveBeenCalledTimes(3);
});

it('reports a series of failures once', async () => {
  const onFailure = vi.fn();
  createWriteQueue(onFailure).enqueue('key', createFailingWrite());
  await vi.advanceTimersByTimeAsync(600_000);
  expect(onFailure).toHaveBeenCalledOnce();
});

it('does not let a failing write block other keys', async () => {
  const queue = createWriteQueue(vi.fn());
  const write = vi.fn();
  queue.enqueue('failing', createFailingWrite());
  queue.enqueue('other', write);
  await queue.flush();
  expect(write).toHaveBeenCalledOnce();
});
