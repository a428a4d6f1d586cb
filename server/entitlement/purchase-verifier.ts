import type { Plan } from '@/lib/plans/plan';
import type { PurchaseProof } from '@/lib/plans/purchase-proof';

export type Verification =
  /** `purchaseId` is the same for every renewal of one subscription. */
  | { outcome: 'verified'; purchaseId: string; plan: Plan }
  | { outcome: 'invalid' }
  | { outcome: 'unavailable' };

/** The server's store adapter. docs/billing.md lists what an implementation must do. */
export interface PurchaseVerifier {
  /** Returns the store's current state of the subscription that `proof` belongs to. */
  verifyProof(proof: PurchaseProof): Promise<Verification>;
}
