export const PRODUCT_IDS = ['yearly', 'monthly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PLAN_STATUSES = ['trial', 'active', 'grace', 'expired'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const TRIAL_DAYS = 7;
const UNCONFIRMED_ALLOWANCE_MS = 7 * 24 * 60 * 60 * 1000;

export interface Plan {
  product: ProductId;
  status: PlanStatus;
  /** ISO 8601. */
  expiresAt: string;
  /** False once the subscriber has cancelled. */
  willRenew: boolean;
}

interface AccessConditions {
  now: number;
  /** False when the store could not be reached and `plan` is the last known one. */
  isConfirmed: boolean;
}

/** The one access rule, for the app and the server. */
export function hasAccess(plan: Plan | null, { now, isConfirmed }: AccessConditions): boolean {
  if (!plan || plan.status === 'expired') return false;
  const expiresAt = Date.parse(plan.expiresAt);
  if (!isConfirmed) return now < expiresAt + UNCONFIRMED_ALLOWANCE_MS;
  // The store decides when grace or a renewing plan ends, so a fast clock locks nobody out.
  return plan.status === 'grace' || plan.willRenew || now < expiresAt;
}

export interface KnownPlan {
  plan: Plan;
  isConfirmed: boolean;
}

/** Returns the plan that decides access: one that grants it, and then the latest to expire. */
export function selectEffectivePlan(
  knownPlans: readonly KnownPlan[],
  now: number
): { plan: Plan | null; isActive: boolean } {
  const latestFirst = [...knownPlans].sort(
    (left, right) => Date.parse(right.plan.expiresAt) - Date.parse(left.plan.expiresAt)
  );
  const active = latestFirst.find(({ plan, isConfirmed }) => hasAccess(plan, { now, isConfirmed }));
  return { plan: (active ?? latestFirst[0])?.plan ?? null, isActive: active !== undefined };
}
