import { z } from 'zod';
import type { PurchaseVerifier } from '@/server/entitlement/purchase-verifier';
import { decodeLocalProof } from './local-proof';

// A local proof is unsigned, so its fields may hold anything.
const storablePurchaseSchema = z.object({
  purchaseId: z.string().regex(/^[ -~]{1,200}$/),
  plan: z.object({ expiresAt: z.iso.datetime().refine((time) => Date.parse(time) >= 0) }),
});

export const localVerifier: PurchaseVerifier = {
  async verifyProof(proof) {
    const purchase = decodeLocalProof(proof);
    if (!purchase || !storablePurchaseSchema.safeParse(purchase).success)
      return { outcome: 'invalid' };
    // The local store is in the browser, so a renewal is known here only through its new proof.
    const { status, expiresAt } = purchase.plan;
    const hasLapsed = status !== 'grace' && Date.parse(expiresAt) <= Date.now();
    const plan = { ...purchase.plan, status: hasLapsed ? 'expired' : status };
    return { outcome: 'verified', ...purchase, plan };
  },
};
