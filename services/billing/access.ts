import { createStore } from 'zustand/vanilla';
import { type KnownPlan, type Plan, type ProductId, selectEffectivePlan } from '@/lib/plans/plan';
import type { DeviceStore } from '@/services/storage/stored-state';
import type { Billing, Purchase, PurchaseResult } from './billing';

interface AccessState {
  isActive: boolean;
  plan: Plan | null;
  /** The latest purchase that the store reported since launch. */
  purchase: Purchase | null;
  /** The server has bound `purchase` to another account. */
  isClaimedElsewhere: boolean;
}

export type Access = ReturnType<typeof createAccess>;

/** Combines the last known plans of the store and of the server into one access decision. */
export function createAccess(billing: Billing | null, deviceStore: DeviceStore) {
  const isConfirmed = { store: false, server: false };
  let storeResponseCount = 0;

  function selectPlan() {
    const { storePlan, serverPlan } = deviceStore.getState();
    const knownPlans: KnownPlan[] = [];
    if (storePlan) knownPlans.push({ plan: storePlan, isConfirmed: isConfirmed.store });
    if (serverPlan) knownPlans.push({ plan: serverPlan.plan, isConfirmed: isConfirmed.server });
    return selectEffectivePlan(knownPlans, Date.now());
  }

  const store = createStore<AccessState>(() => ({
    ...selectPlan(),
    purchase: null,
    isClaimedElsewhere: false,
  }));
  deviceStore.subscribe((state, previous) => {
    if (state.serverPlan !== previous.serverPlan) store.setState(selectPlan());
  });

  function applyStoreResponse(purchase: Purchase | null, isResponseConfirmed: boolean): void {
    storeResponseCount += 1;
    isConfirmed.store = isResponseConfirmed;
    if (purchase || isResponseConfirmed)
      deviceStore.setState({ storePlan: purchase?.plan ?? null });
    store.setState({ ...selectPlan(), purchase });
  }

  return {
    store,

    async refreshStorePlan(): Promise<void> {
      const countAtStart = storeResponseCount;
      const answer = await billing?.current().catch(() => undefined);
      // A purchase that completed meanwhile is newer than this answer.
      if (storeResponseCount === countAtStart)
        applyStoreResponse(answer?.purchase ?? null, answer?.isConfirmed ?? false);
    },

    applyServerResponse(accountId: string, answer: { plan: Plan | null; isActive: boolean }): void {
      const { plan, isActive } = answer;
      const { storePlan } = deviceStore.getState();
      // A copy of this device's own purchase is not kept, or it would outlive the store's "expired".
      const isCopy =
        plan && storePlan && Date.parse(plan.expiresAt) === Date.parse(storePlan.expiresAt);
      // The server has applied the rule already, including its own allowance for a silent store.
      const decidedPlan: Plan | null = plan && (isActive ? plan : { ...plan, status: 'expired' });
      deviceStore.setState({
        serverPlan: decidedPlan && !isCopy ? { accountId, plan: decidedPlan } : null,
      });
      isConfirmed.server = plan?.status === 'grace';
      store.setState(selectPlan());
    },

    async purchaseProduct(productId: ProductId): Promise<PurchaseResult['outcome']> {
      const result = await billing?.purchase(productId).catch(() => undefined);
      if (result?.outcome === 'purchased') applyStoreResponse(result.purchase, true);
      return result?.outcome ?? 'failed';
    },

    async restorePurchases(): Promise<'restored' | 'none' | 'unavailable'> {
      const purchases = await billing?.restore().catch(() => undefined);
      if (!purchases) return 'unavailable';
      const knownPlans = purchases.map(({ plan }) => ({ plan, isConfirmed: true }));
      const { plan, isActive } = selectEffectivePlan(knownPlans, Date.now());
      applyStoreResponse(purchases.find((purchase) => purchase.plan === plan) ?? null, true);
      return isActive ? 'restored' : 'none';
    },
  };
}
