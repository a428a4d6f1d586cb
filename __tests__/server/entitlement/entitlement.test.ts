import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ageRows } from '@/__tests__/support/database';
import { countOutcomes, getOutcome, sendInParallel } from '@/__tests__/support/responses';
import { startTestServer } from '@/__tests__/support/test-server';
import { encodeLocalProof } from '@/dev/billing/local-proof';
import { localVerifier } from '@/dev/billing/local-verifier';

const verifyProof = vi.fn(localVerifier.verifyProof);
const testServer = await startTestServer({
  purchaseVerifier: { verifyProof },
  environment: { LOG_LEVEL: 'silent' },
});
const { database, databaseUrl } = testServer;
afterAll(testServer.stop);

const signInWithoutPlan = (instance = testServer) => instance.signInMember({ hasPlan: false });

let member;
let purchaseId;
beforeEach(async () => {
  member = await signInWithoutPlan();
  purchaseId = randomUUID();
  verifyProof.mockReset();
});

function createPlan(daysLeft, status = 'active') {
  const expiresAt = addHours(Date.now(), 24 * daysLeft).toISOString();
  return { product: 'monthly', status, expiresAt, willRenew: true };
}

function claimPlan(plan, client = member) {
  return client.post('/entitlement', encodeLocalProof({ purchaseId, plan }));
}

const getEntitlement = async () => (await member.get('/entitlement')).body;

function setStorePlan(plan) {
  verifyProof.mockResolvedValue({ outcome: 'verified', purchaseId, plan });
}

async function agePlans(interval) {
  await ageRows(database, 'entitlement', interval, 'expires_at');
  await ageRows(database, 'entitlement', interval, 'verified_at');
}

describe('a proof', () => {
  test.each([
    ['trial', 7, true],
    ['active', 30, true],
    ['grace', -10, true],
    ['expired', 30, false],
  ])('of a %s plan with %i days left gives isActive: %s', async (status, daysLeft, isActive) => {
    const plan = createPlan(daysLeft, status);
    expect((await claimPlan(plan)).body).toEqual({ plan, isActive });
    expect(await getEntitlement()).toEqual({ plan, isActive });
  });

  test('of a lapsed plan is reported as expired', async () => {
    const { body } = await claimPlan(createPlan(-1, 'active'));
    expect(body).toMatchObject({ plan: { status: 'expired' }, isActive: false });
  });

  test.each([
    ['a bare claim', createPlan(30), 'invalid_request'],
    ['text that the store does not know', { store: 'local', proof: 'paid' }, 'proof_rejected'],
    [
      'a purchase with no date',
      encodeLocalProof({ purchaseId: '1', plan: { ...createPlan(30), expiresAt: 'never' } }),
      'proof_rejected',
    ],
  ])('cannot be replaced by %s', async (_name, body, expected) => {
    expect(getOutcome(await member.post('/entitlement', body))).toBe(expected);
    expect(await getEntitlement()).toEqual({ plan: null, isActive: false });
  });

  test('is rejected by a server with no verifier', async () => {
    const instance = await startTestServer({ databaseUrl, purchaseVerifier: null });
    onTestFinished(instance.stop);
    const response = await claimPlan(createPlan(30), await signInWithoutPlan(instance));
    expect(getOutcome(response)).toBe('proof_rejected');
  });

  test('can be sent again after the store was unreachable', async () => {
    verifyProof.mockResolvedValueOnce({ outcome: 'unavailable' });
    expect(getOutcome(await claimPlan(createPlan(30)))).toBe('store_unavailable');
    expect(getOutcome(await claimPlan(createPlan(30)))).toBe(200);
  });

  test('of a renewal extends the plan', async () => {
    const renewal = createPlan(30);
    await claimPlan(createPlan(-1));
    expect((await claimPlan(renewal)).body).toEqual({ plan: renewal, isActive: true });
  });

  test.each(['trial', 'expired'])(
    'of an older %s period never shortens the plan',
    async (status) => {
      const plan = createPlan(30);
      await claimPlan(plan);
      expect((await claimPlan(createPlan(-1, status))).body).toEqual({ plan, isActive: true });
    }
  );

  test('that the store reports as refunded ends the plan at once', async () => {
    const plan = createPlan(30);
    await claimPlan(plan);
    setStorePlan(createPlan(0, 'expired'));
    expect((await claimPlan(plan)).body.isActive).toBe(false);
  });
});

describe('a purchase', () => {
  test('goes to one of the accounts that claim it in parallel', async () => {
    const members = await sendInParallel(5, () => signInWithoutPlan());
    const responses = await Promise.all(members.map((client) => claimPlan(createPlan(30), client)));
    expect(countOutcomes(responses)).toEqual({ 200: 1, purchase_claimed: 4 });
  });

  test("is not changed by another account's claim", async () => {
    const plan = createPlan(30);
    await claimPlan(plan);
    await claimPlan(createPlan(60, 'expired'), await signInWithoutPlan());
    expect(await getEntitlement()).toEqual({ plan, isActive: true });
  });

  test('can be claimed again after its account is deleted', async () => {
    await claimPlan(createPlan(30));
    await member.delete('/me');
    expect((await claimPlan(createPlan(30), await signInWithoutPlan())).body.isActive).toBe(true);
  });
});

describe('a stored plan', () => {
  beforeEach(async () => {
    await claimPlan(createPlan(2));
  });

  test('is answered without the store for a day', async () => {
    await agePlans('23 hours');
    await getEntitlement();
    expect(verifyProof).toHaveBeenCalledOnce();
  });

  test('ends within a day of a refund', async () => {
    verifyProof.mockResolvedValue({ outcome: 'invalid' });
    await agePlans('26 hours');
    expect(await getEntitlement()).toMatchObject({ plan: { status: 'expired' }, isActive: false });
  });

  test('takes a renewal from the store at its expiry', async () => {
    const renewal = createPlan(30);
    setStorePlan(renewal);
    await ageRows(database, 'entitlement', '1 hour', 'verified_at');
    await ageRows(database, 'entitlement', '48 hours');
    expect(await getEntitlement()).toEqual({ plan: renewal, isActive: true });
  });

  test('in grace is not verified on every request', async () => {
    await agePlans('72 hours');
    setStorePlan(createPlan(-1, 'grace'));
    verifyProof.mockClear();
    await getEntitlement();
    expect((await getEntitlement()).isActive).toBe(true);
    expect(verifyProof).toHaveBeenCalledOnce();
  });

  test('holds for 7 days past its expiry while the store is unreachable', async () => {
    verifyProof.mockResolvedValue({ outcome: 'unavailable' });
    await agePlans(`${(2 + 7) * 24 - 1} hours`);
    expect((await getEntitlement()).isActive).toBe(true);
    await agePlans('1 hour');
    expect((await getEntitlement()).isActive).toBe(false);
  });

  test.each([
    ['throws', () => Promise.reject(new Error('failed'))],
    ['never answers', () => new Promise(() => {})],
  ])('holds when the verifier %s', async (_name, implementation) => {
    verifyProof.mockImplementation(implementation);
    await agePlans('72 hours');
    expect((await getEntitlement()).isActive).toBe(true);
  });
});
