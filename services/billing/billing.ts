import type { Plan, ProductId } from '@/lib/plans/plan';
import type { PurchaseProof } from '@/lib/plans/purchase-proof';

export interface Product {
  id: ProductId;
  /** Localized by the store. */
  price: string;
  isTrialEligible: boolean;
}

export function hasTrial({ id, isTrialEligible }: Product): boolean {
  return id === 'yearly' && isTrialEligible;
}

export interface Purchase extends PurchaseProof {
  plan: Plan;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: Purchase }
  /** `pending` waits for someone's approval or payment, and later shows in `current()`. */
  | { outcome: 'cancelled' | 'failed' | 'pending' };

/** The app's store adapter. docs/billing.md lists what an implementation must do. */
export interface Billing {
  manageSubscriptionUrl: string;
  /** Rejects when the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Rejects when the store cannot be reached. */
  restore(): Promise<Purchase[]>;
  /** Works offline from the store's record on the device, with `isConfirmed` false. */
  current(): Promise<{ purchase: Purchase | null; isConfirmed: boolean }>;
}
