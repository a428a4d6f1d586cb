import { type Selectable, sql } from 'kysely';
import { type KnownPlan, type Plan, selectEffectivePlan } from '@/lib/plans/plan';
import type { PurchaseProof } from '@/lib/plans/purchase-proof';
import type { Database } from '@/server/database/database';
import { addSecondsToNow, NOW } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import type { EntitlementTables } from './tables';

type EntitlementContext = Pick<ServerContext, 'database' | 'purchaseVerifier'>;
type EntitlementRow = Selectable<EntitlementTables['entitlement']>;

// A lapsed plan may have renewed, and a running one may have been refunded.
const IS_REFRESH_DUE = sql<boolean>`
  verified_at < now() - interval '1 day' or (status <> 'expired' and expires_at <= now())`;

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

  const verification = await purchaseVerifier?.verifyProof({ store, proof });
  if (!verification || verification.outcome === 'unavailable') {
    return { plan: storedPlan, isConfirmed: false };
  }
  const plan: Plan =
    verification.outcome === 'verified' ? verification.plan : { ...storedPlan, status: 'expired' };
  await database
    .updateTable('entitlement')
    .set(convertPlanToColumns(plan))
    .where('purchase_id', '=', row.purchase_id)
    .execute();
  return { plan, isConfirmed: true };
}

/** May call the store, so do not call it inside a transaction. */
export async function getEntitlement(context: EntitlementContext, accountId: string) {
  const rows = await context.database
    .selectFrom('entitlement')
    .selectAll()
    .select(IS_REFRESH_DUE.as('isRefreshDue'))
    .where('account_id', '=', accountId)
    .execute();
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
  const verification = await purchaseVerifier.verifyProof(proof);
  if (verification.outcome === 'unavailable') {
    throw new ApiError('store_unavailable', 'The store could not be reached.');
  }
  if (verification.outcome === 'invalid') {
    throw new ApiError('proof_rejected', 'The store did not recognize the proof.');
  }

  const values = { ...convertPlanToColumns(verification.plan), ...proof };
  const claimed = await database
    .insertInto('entitlement')
    .values({
      purchase_id: `${proof.store}:${verification.purchaseId}`,
      account_id: accountId,
      ...values,
    })
    .onConflict((conflict) =>
      conflict
        .column('purchase_id')
        .doUpdateSet(values)
        .where('entitlement.account_id', '=', accountId)
    )
    .returning('purchase_id')
    .executeTakeFirst();
  if (!claimed) throw new ApiError('purchase_claimed', 'The purchase belongs to another account.');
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
