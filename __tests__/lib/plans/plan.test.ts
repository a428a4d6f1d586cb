import { describe, expect, test } from 'vitest';
import { hasAccess, selectEffectivePlan } from '@/lib/plans/plan';

const EXPIRY = Date.parse('2027-03-01T12:00:00Z');
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function createPlan(fields = {}, expiry = EXPIRY) {
  const expiresAt = new Date(expiry).toISOString();
  return { product: 'yearly', status: 'active', expiresAt, willRenew: true, ...fields };
}

describe('hasAccess', () => {
  test.each(['trial', 'active'])(
    'a renewing %s plan that the store confirms ignores the clock',
    (status) => {
      expect(
        hasAccess(createPlan({ status }), { now: EXPIRY + 52 * WEEK_MS, isConfirmed: true })
      ).toBe(true);
    }
  );

  test.each(['trial', 'active'])('a cancelled %s plan runs to its expiry', (status) => {
    const plan = createPlan({ status, willRenew: false });
    expect(hasAccess(plan, { now: EXPIRY - 1, isConfirmed: true })).toBe(true);
    expect(hasAccess(plan, { now: EXPIRY, isConfirmed: true })).toBe(false);
  });

  test.each(['trial', 'active', 'grace'])(
    'an unconfirmed %s plan holds for 7 days past its expiry',
    (status) => {
      const plan = createPlan({ status });
      expect(hasAccess(plan, { now: EXPIRY + WEEK_MS - 1, isConfirmed: false })).toBe(true);
      expect(hasAccess(plan, { now: EXPIRY + WEEK_MS, isConfirmed: false })).toBe(false);
    }
  );

  test('grace lasts for as long as the store confirms it', () => {
    const conditions = { now: EXPIRY + 4 * WEEK_MS, isConfirmed: true };
    expect(hasAccess(createPlan({ status: 'grace' }), conditions)).toBe(true);
  });

  test.each([true, false])('"expired" ends a plan at once (isConfirmed: %s)', (isConfirmed) => {
    const conditions = { now: EXPIRY - WEEK_MS, isConfirmed };
    expect(hasAccess(createPlan({ status: 'expired' }), conditions)).toBe(false);
  });

  test('denies access without a plan', () => {
    expect(hasAccess(null, { now: EXPIRY, isConfirmed: false })).toBe(false);
  });
});

describe('selectEffectivePlan', () => {
  const earlier = createPlan({ willRenew: false });
  const later = createPlan({ willRenew: false }, EXPIRY + WEEK_MS);
  const confirmPlans = (...plans) => plans.map((plan) => ({ plan, isConfirmed: true }));

  test('prefers the later expiry', () => {
    expect(selectEffectivePlan(confirmPlans(earlier, later), 0)).toEqual({
      plan: later,
      isActive: true,
    });
  });

  test('prefers a running plan to a refunded one with a later expiry', () => {
    const plans = confirmPlans({ ...later, status: 'expired' }, earlier);
    expect(selectEffectivePlan(plans, 0)).toEqual({ plan: earlier, isActive: true });
  });

  test('returns the last plan when all have ended', () => {
    const plans = confirmPlans(earlier, later);
    expect(selectEffectivePlan(plans, EXPIRY + WEEK_MS)).toEqual({ plan: later, isActive: false });
  });
});
