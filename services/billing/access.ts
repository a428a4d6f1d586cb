import { createStore } from 'zustand/vanilla';
import {
  hasAccess,
  type KnownPlan,
  type Plan,
  type ProductId,
  selectEffectivePlan,
} from '@/lib/plans/plan';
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

/** Stored as expired, a plan cannot regain the allowance for an unreachable store. */
function expirePlan(plan: Plan | null): Plan | null {
  return plan && { ...plan, status: 'expired' };
}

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

  /** Whether the store has confirmed the end of `plan`, now or earlier. */
  function hasEnded(plan: Plan | null, isPlanConfirmed: boolean): boolean {
    if (isPlanConfirmed) return !hasAccess(plan, { now: Date.now(), isConfirmed: true });
    const { storePlan } = deviceStore.getState();
    return storePlan?.status === 'expired' && storePlan.expiresAt === plan?.expiresAt;
  }

  function applyStoreResponse(purchase: Purchase | null, isResponseConfirmed: boolean): void {
    storeResponseCount += 1;
    isConfirmed.store = isResponseConfirmed;
    // An unconfirmed "no purchase" means only that the store could not be reached.
    if (purchase || isResponseConfirmed) {
      const plan = purchase?.plan ?? null;
      deviceStore.setState({
        storePlan: hasEnded(plan, isResponseConfirmed) ? expirePlan(plan) : plan,
      });
      store.setState({ purchase });
    }
    store.setState(selectPlan());
  }

  return {
    store,

    async refreshStorePlan(): Promise<void> {
      const countAtStart = storeResponseCount;
      const response = await billing?.current().catch(() => undefined);
      // A purchase that completed meanwhile is newer than this response.
      if (storeResponseCount === countAtStart)
        applyStoreResponse(response?.purchase ?? null, response?.isConfirmed ?? false);
    },

    applyServerResponse(
      accountId: string,
      response: { plan: Plan | null; isActive: boolean }
    ): void {
      const { plan, isActive } = response;
      const { storePlan } = deviceStore.getState();
      // A copy of this device's own purchase is not kept, or it would outlive the store's "expired".
      const isCopy =
        plan && storePlan && Date.parse(plan.expiresAt) === Date.parse(storePlan.expiresAt);
      // `isActive` is the result of the same rule, applied by the server.
      const decidedPlan = isActive ? plan : expirePlan(plan);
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
