import { add } from 'date-fns/add';
import { readDevSetting, writeDevSetting } from '@/dev/browser/dev-settings';
import { type Plan, TRIAL_DAYS } from '@/lib/plans/plan';
import type { Billing, Purchase } from '@/services/billing/billing';
import { encodeLocalProof, type LocalPurchase } from './local-proof';

const PERIODS = { yearly: { years: 1 }, monthly: { months: 1 } };

function isStoreReachable(): boolean {
  return navigator.onLine && readDevSetting('store-outcome') !== 'unreachable';
}

function assertStoreReachable(): void {
  if (!isStoreReachable()) throw new Error('The local store is unreachable');
}

/** Renews or expires `plan` as a store would have done by now. */
function advancePlan(plan: Plan): Plan {
  if (
    plan.status === 'expired' ||
    plan.status === 'grace' ||
    Date.parse(plan.expiresAt) > Date.now()
  )
    return plan;
  if (!plan.willRenew) return { ...plan, status: 'expired' };
  const expiresAt = add(plan.expiresAt, PERIODS[plan.product]).toISOString();
  return advancePlan({ ...plan, status: 'active', expiresAt });
}

function savePurchase(purchase: LocalPurchase): Purchase {
  writeDevSetting('store-purchase', JSON.stringify(purchase));
  return { plan: purchase.plan, ...encodeLocalProof(purchase) };
}

function loadPurchase(): Purchase | null {
  const purchase: LocalPurchase | null = JSON.parse(readDevSetting('store-purchase') ?? 'null');
  if (!purchase) return null;
  return savePurchase(
    isStoreReachable() ? { ...purchase, plan: advancePlan(purchase.plan) } : purchase
  );
}

const localBilling: Billing = {
  manageSubscriptionUrl: 'https://example.org/subscriptions',

  async getProducts() {
    assertStoreReachable();
    const { format } = new Intl.NumberFormat(navigator.language, {
      style: 'currency',
      currency: 'USD',
    });
    return [
      { id: 'yearly', price: format(39.99), isTrialEligible: !loadPurchase() },
      { id: 'monthly', price: format(4.99), isTrialEligible: false },
    ];
  },

  async purchase(product) {
    assertStoreReachable();
    const outcome = readDevSetting('store-outcome');
    if (outcome === 'cancelled' || outcome === 'failed' || outcome === 'pending')
      return { outcome };

    const isTrial = product === 'yearly' && !loadPurchase();
    const expiresAt = add(
      Date.now(),
      isTrial ? { days: TRIAL_DAYS } : PERIODS[product]
    ).toISOString();
    const plan: Plan = {
      product,
      status: isTrial ? 'trial' : 'active',
      expiresAt,
      willRenew: true,
    };
    return {
      outcome: 'purchased',
      purchase: savePurchase({ purchaseId: crypto.randomUUID(), plan }),
    };
  },

  async restore() {
    assertStoreReachable();
    const purchase = loadPurchase();
    return purchase ? [purchase] : [];
  },

  current: async () => ({ purchase: loadPurchase(), isConfirmed: isStoreReachable() }),
};

/**
 * Opening the app with `?store=OUTCOME` sets how the store behaves from then on: `purchased` (the
 * default), `cancelled`, `failed`, `pending`, `unreachable`, or `absent` for no store adapter.
 */
export function createLocalBilling(): Billing | null {
  const requestedOutcome = new URLSearchParams(location.search).get('store');
  if (requestedOutcome) writeDevSetting('store-outcome', requestedOutcome);
  return readDevSetting('store-outcome') === 'absent' ? null : localBilling;
}
