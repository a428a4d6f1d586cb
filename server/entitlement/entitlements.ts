import { type Selectable, sql } from 'kysely';
import { applyTimeout } from '@/lib/async/timeout';
import { type KnownPlan, type Plan, selectEffectivePlan } from '@/lib/plans/plan';
import type { PurchaseProof } from '@/lib/plans/purchase-proof';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import { addSecondsToNow, NOW } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import type { PurchaseVerifier, Verification } from './purchase-verifier';
import type { EntitlementTables } from './tables';

type EntitlementContext = Pick<ServerContext, 'database' | 'purchaseVerifier'>;
type EntitlementRow = Selectable<EntitlementTables['entitlement']>;

// Below the app's 10 s request timeout, so that the last known plan still answers.
const STORE_TIMEOUT_MS = 4000;
const NEVER_VERIFIED = new Date(0).toISOString();
// A running plan may have been refunded. One past its expiry may have renewed or left its grace.
const IS_REFRESH_DUE = sql<boolean>`verified_at < case
  when status = 'expired' or expires_at > now() then now() - interval '1 day'
  else greatest(expires_at, now() - interval '5 minutes') end`;

function verifyProof(verifier: PurchaseVerifier, proof: PurchaseProof): Promise<Verification> {
  return applyTimeout(verifier.verifyProof(proof), STORE_TIMEOUT_MS).catch(() => ({
    outcome: 'unavailable',
  }));
}

function convertPlanToColumns({ product, status, expiresAt, willRenew }: Plan) {
  return { product, status, expires_at: expiresAt, will_renew: willRenew, verified_at: NOW };
}

async function refreshPlan(
  { database, purchaseVerifier }: EntitlementContext,
  row: EntitlementRow & { isRefreshDue: boolean }
): Promise<KnownPlan> {
  const { product, status, store, proof } = row;
  const storedPlan = { product, status, expiresAt: row.expires_at, willRenew: row.will_renew };
  if (!row.isRefreshDue || store === null || proof === null) {
    return { plan: storedPlan, isConfirmed: true };
  }

  const verification = purchaseVerifier && (await verifyProof(purchaseVerifier, { store, proof }));
  if (!verification || verification.outcome === 'unavailable') {
    return { plan: storedPlan, isConfirmed: false };
  }
  const plan: Plan =
    verification.outcome === 'verified' ? verification.plan : { ...storedPlan, status: 'expired' };
  await database
    .updateTable('entitlement')
    .set(convertPlanToColumns(plan))
    .where('purchase_id', '=', row.purchase_id)
    // A renewal may have been claimed while the store was answering.
    .where('proof', '=', proof)
    .execute();
  return { plan, isConfirmed: true };
}

const selectEntitlements = compileQuery((database, bind: Bind<{ accountId: string }>) =>
  database
    .selectFrom('entitlement')
    .selectAll()
    .select(IS_REFRESH_DUE.as('isRefreshDue'))
    .where('account_id', '=', bind('accountId'))
);

/** May call the store, so do not call it inside a transaction. */
export async function getEntitlement(context: EntitlementContext, accountId: string) {
  const rows = await selectEntitlements(context.database, { accountId });
  const knownPlans = await Promise.all(rows.map((row) => refreshPlan(context, row)));
  return selectEffectivePlan(knownPlans, Date.now());
}

/** Verifies `proof` and binds its purchase to the account, unless another account holds it. */
export async function claimPurchase(
  { database, purchaseVerifier }: EntitlementContext,
  accountId: string,
  proof: PurchaseProof
): Promise<void> {
  if (!purchaseVerifier) {
    throw new ApiError('proof_rejected', 'This server has no purchase verifier.');
  }
  const verification = await verifyProof(purchaseVerifier, proof);
  if (verification.outcome === 'unavailable') {
    throw new ApiError('store_unavailable', 'The store could not be reached.');
  }
  if (verification.outcome === 'invalid') {
    throw new ApiError('proof_rejected', 'The store did not recognize the proof.');
  }

  const purchaseId = `${proof.store}:${verification.purchaseId}`;
  const values = { ...convertPlanToColumns(verification.plan), ...proof };
  const claimed = await database
    .insertInto('entitlement')
    .values({ purchase_id: purchaseId, account_id: accountId, ...values })
    .onConflict((conflict) =>
      conflict
        .column('purchase_id')
        .doUpdateSet({ verified_at: NEVER_VERIFIED })
        .where('entitlement.account_id', '=', accountId)
    )
    .returning('purchase_id')
    .executeTakeFirst();
  if (!claimed) throw new ApiError('purchase_claimed', 'The purchase belongs to another account.');

  // An older proof never shortens the plan. It leaves the stored one due for a refresh, which is
  // how a refund takes effect at once.
  await database
    .updateTable('entitlement')
    .set(values)
    .where('purchase_id', '=', purchaseId)
    .where('expires_at', '<=', values.expires_at)
    .execute();
}

/** Gives the account a plan without a purchase, replacing any earlier grant. */
export async function grantPlan(
  database: Database,
  accountId: string,
  dayCount: number
): Promise<void> {
  const expiry = { expires_at: addSecondsToNow(dayCount * 24 * 60 * 60) };
  await database
    .insertInto('entitlement')
    .values({
      purchase_id: `grant:${accountId}`,
      account_id: accountId,
      product: 'yearly',
      status: 'active',
      will_renew: false,
      ...expiry,
    })
    .onConflict((conflict) => conflict.column('purchase_id').doUpdateSet(expiry))
    .execute();
}
