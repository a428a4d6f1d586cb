import { randomUUID } from 'node:crypto';
import type { Plan } from '@/lib/plans/plan';
import type { DeviceState } from '@/services/storage/schema';

export const ACTIVE_PLAN: Plan = {
  product: 'yearly',
  status: 'active',
  expiresAt: '2099-01-01T12:00:00.000Z',
  willRenew: true,
};

export interface PhoneStorageOptions {
  apiUrl: string;
  /** What the local store has on record. Null for someone who has never subscribed. */
  plan?: Plan | null;
  member?: { token: string; account: DeviceState['account'] };
  deviceState?: Partial<DeviceState>;
}

/** Playwright's `storageState` for a phone that, by default, is onboarded and subscribed. */
export function createPhoneStorage(
  appUrl: string,
  { apiUrl, plan = ACTIVE_PLAN, member, deviceState }: PhoneStorageOptions
) {
  const fields = { hasOnboarded: true, account: member?.account ?? null, ...deviceState };
  const devSettings = {
    'api-url': apiUrl,
    ...(plan && { 'store-purchase': JSON.stringify({ purchaseId: randomUUID(), plan }) }),
    ...(member && { token: member.token }),
  };
  const localStorage = [
    ...Object.entries(fields).map(([name, value]) => ({
      name: `wicklight/v1/device/${name}`,
      value: JSON.stringify(value),
    })),
    ...Object.entries(devSettings).map(([name, value]) => ({
      name: `wicklight-dev/${name}`,
      value,
    })),
  ];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
}
