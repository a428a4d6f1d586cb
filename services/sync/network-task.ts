import type { DeviceStatusStore } from '@/services/device/device-status';
import { createRetryingTask, type RetryingTask } from './retrying-task';

export type SyncWorker = Pick<RetryingTask, 'run' | 'stop'>;

/**
 * Starts a retrying task that is skipped while offline. It runs now, on reconnecting, on each move
 * between foreground and background, and whenever the listener added by `subscribe` asks.
 * `execute` receives a signal that is aborted once the task is stopped.
 */
export function startNetworkTask(
  deviceStatus: DeviceStatusStore,
  execute: (signal: AbortSignal) => Promise<void>,
  subscribe: (task: RetryingTask) => () => void
): SyncWorker {
  const abortController = new AbortController();
  const task = createRetryingTask(async () => {
    if (deviceStatus.getState().isOnline) await execute(abortController.signal);
  });
  const unsubscribeFromStatus = deviceStatus.subscribe(() => task.run());
  const unsubscribe = subscribe(task);
  void task.run();
  return {
    run: task.run,
    stop() {
      abortController.abort();
      unsubscribeFromStatus();
      unsubscribe();
      task.stop();
    },
  };
}
