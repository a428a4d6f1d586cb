import type { DeviceStatusStore } from '@/services/device/device-status';
import { createRetryingTask, type RetryingTask } from './retrying-task';

/**
 * A retrying task that is skipped while offline, and that also runs on reconnecting and on each
 * move between foreground and background.
 */
export function createNetworkTask(
  deviceStatus: DeviceStatusStore,
  execute: () => Promise<void>
): RetryingTask {
  const task = createRetryingTask(async () => {
    if (deviceStatus.getState().isOnline) await execute();
  });
  const unsubscribe = deviceStatus.subscribe(() => task.run());
  return {
    ...task,
    stop() {
      unsubscribe();
      task.stop();
    },
  };
}
