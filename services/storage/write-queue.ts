import { createRetryingTask } from '@/services/sync/retrying-task';

type Write = () => Promise<unknown>;

export interface WriteQueue {
  /** Starts `write` as soon as possible. It replaces a waiting write with the same `key`. */
  enqueue(key: string, write: Write): void;
  /** Resolves once every waiting write has been attempted. */
  flush(): Promise<void>;
}

/**
 * Serializes writes to the device. State changes in memory first, and a failed write stays queued
 * until it succeeds. `onFailure` is called once for each series of failures.
 */
export function createWriteQueue(onFailure: (error: unknown) => void): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  let isFailing = false;

  const task = createRetryingTask(async () => {
    const errors: unknown[] = [];
    for (const [key, write] of [...pendingWrites]) {
      try {
        await write();
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0 && !isFailing) onFailure(errors[0]);
    isFailing = errors.length > 0;
    if (isFailing) throw errors[0];
  });

  return {
    enqueue(key, write) {
      pendingWrites.set(key, write);
      void task.run();
    },
    flush: task.run,
  };
}
