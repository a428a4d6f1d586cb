import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that loads one key. The calls of one event loop turn share a single call of
 * `loadBatch`, which returns a value for each key, in order. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: Key[]) => Promise<Value[]>
): (key: Key) => Promise<Value | undefined> {
  let pendingKeys: Key[] = [];
  let pendingValues: Promise<Value[]> | undefined;

  function flushBatch(): Promise<Value[]> {
    const keys = pendingKeys;
    pendingKeys = [];
    pendingValues = undefined;
    return loadBatch(keys);
  }

  return async (key) => {
    const index = pendingKeys.push(key) - 1;
    pendingValues ??= setImmediate().then(flushBatch);
    return (await pendingValues)[index];
  };
}
