import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { ACTIVE_PLAN } from '@/dev/harness/phone-storage';
import { createAccess } from '@/services/billing/access';
import { DEFAULT_DEVICE_STATE } from '@/services/storage/schema';

const LAPSED_PLAN = {
  ...ACTIVE_PLAN,
  expiresAt: new Date(Date.now() - 60_000).toISOString(),
  willRenew: false,
};

function createTestAccess(storePlan, billing) {
  return createAccess(
    billing,
    createStore(() => ({ ...DEFAULT_DEVICE_STATE, storePlan }))
  );
}

it.each([
  ['rejects', () => Promise.reject(new Error('unreachable')), true],
  ['has no record offline', async () => ({ purchase: null, isConfirmed: false }), true],
  [
    'confirms that there is no purchase',
    async () => ({ purchase: null, isConfirmed: true }),
    false,
  ],
  [
    'confirms the lapse',
    async () => ({ purchase: { plan: LAPSED_PLAN }, isConfirmed: true }),
    false,
  ],
])('decides on a just-lapsed plan when the store %s', async (_description, current, expected) => {
  const access = createTestAccess(LAPSED_PLAN, { current });
  await access.refreshStorePlan();
  expect(access.store.getState().isActive).toBe(expected);
});

it("ends a refunded plan at once, although the server's copy was active", async () => {
  const purchase = { plan: { ...ACTIVE_PLAN, status: 'expired' } };
  const access = createTestAccess(ACTIVE_PLAN, {
    current: async () => ({ purchase, isConfirmed: true }),
  });
  access.applyServerResponse('account', { plan: ACTIVE_PLAN, isActive: true });
  await access.refreshStorePlan();
  expect(access.store.getState().isActive).toBe(false);
});

it('gives no allowance to a plan that the server has ended', () => {
  const access = createTestAccess(null, null);
  access.applyServerResponse('account', { plan: LAPSED_PLAN, isActive: false });
  expect(access.store.getState().isActive).toBe(false);
});

it('keeps a purchase that completed during an earlier refresh', async () => {
  let answerRefresh;
  const access = createTestAccess(null, {
    current: () =>
      new Promise((resolve) => {
        answerRefresh = resolve;
      }),
    purchase: async () => ({ outcome: 'purchased', purchase: { plan: ACTIVE_PLAN } }),
  });
  const refresh = access.refreshStorePlan();
  await access.purchaseProduct('yearly');
  answerRefresh({ purchase: null, isConfirmed: true });
  await refresh;
  expect(access.store.getState().isActive).toBe(true);
});

it('does not revive a confirmed lapse when the store later becomes unreachable', async () => {
  const purchase = { plan: LAPSED_PLAN };
  const current = vi
    .fn()
    .mockResolvedValueOnce({ purchase, isConfirmed: true })
    .mockRejectedValue(new Error());
  const access = createTestAccess(LAPSED_PLAN, { current });
  await access.refreshStorePlan();
  await access.refreshStorePlan();
  expect(access.store.getState().isActive).toBe(false);
});

it("does not revive a confirmed lapse from the store's offline record", async () => {
  const current = async () => ({ purchase: { plan: LAPSED_PLAN }, isConfirmed: false });
  const access = createTestAccess({ ...LAPSED_PLAN, status: 'expired' }, { current });
  await access.refreshStorePlan();
  expect(access.store.getState().isActive).toBe(false);
});

it('keeps the proof of a purchase while the store is unreachable', async () => {
  const purchase = { plan: ACTIVE_PLAN, proof: 'undelivered' };
  const access = createTestAccess(null, {
    purchase: async () => ({ outcome: 'purchased', purchase }),
    current: () => Promise.reject(new Error()),
  });
  await access.purchaseProduct('yearly');
  await access.refreshStorePlan();
  expect(access.store.getState().purchase).toBe(purchase);
});
