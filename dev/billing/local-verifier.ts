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
    const isValid = purchase && storablePurchaseSchema.safeParse(purchase).success;
    return isValid ? { outcome: 'verified', ...purchase } : { outcome: 'invalid' };
  },
};
