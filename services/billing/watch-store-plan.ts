import { applyTimeout } from '@/lib/async/timeout';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { Access } from './access';

const LAUNCH_TIMEOUT_MS = 3000;

/** Keeps the store's plan current. Launch waits for the store only if the known plan has run out. */
export async function watchStorePlan(
  access: Access,
  deviceStatus: DeviceStatusStore
): Promise<void> {
  deviceStatus.subscribe(({ isForeground }) => {
    if (isForeground) void access.refreshStorePlan();
  });
  const refresh = access.refreshStorePlan();
  const { isActive, plan } = access.store.getState();
  if (isActive && plan && Date.now() < Date.parse(plan.expiresAt)) return;
  // After the timeout, launch continues with the last known plan.
  await applyTimeout(refresh, LAUNCH_TIMEOUT_MS).catch(() => {});
}
