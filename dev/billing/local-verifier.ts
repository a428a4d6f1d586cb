import type { PurchaseVerifier } from '@/server/entitlement/purchase-verifier';
import { decodeLocalProof } from './local-proof';

export const localVerifier: PurchaseVerifier = {
  async verifyProof(proof) {
    const purchase = decodeLocalProof(proof);
    return purchase ? { outcome: 'verified', ...purchase } : { outcome: 'invalid' };
  },
};
