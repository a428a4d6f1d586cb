import { boolean, enums, type Infer, is, object, string } from 'superstruct';
import { PLAN_STATUSES, PRODUCT_IDS } from '@/lib/plans/plan';
import type { PurchaseProof } from '@/lib/plans/purchase-proof';

const LOCAL_STORE = 'local';

const localPurchaseSchema = object({
  purchaseId: string(),
  plan: object({
    product: enums(PRODUCT_IDS),
    status: enums(PLAN_STATUSES),
    expiresAt: string(),
    willRenew: boolean(),
  }),
});

export type LocalPurchase = Infer<typeof localPurchaseSchema>;

/** A local proof is the unsigned purchase itself, which only the development server accepts. */
export function encodeLocalProof(purchase: LocalPurchase): PurchaseProof {
  return { store: LOCAL_STORE, proof: JSON.stringify(purchase) };
}

export function decodeLocalProof({ store, proof }: PurchaseProof): LocalPurchase | undefined {
  try {
    const purchase: unknown = JSON.parse(proof);
    return store === LOCAL_STORE && is(purchase, localPurchaseSchema) ? purchase : undefined;
  } catch {
    return undefined;
  }
}
