import type { Generated } from 'kysely';
import type { PlanStatus, ProductId } from '@/lib/plans/plan';

export interface EntitlementTables {
  /** `store` and `proof` are null for a plan that an operator granted. */
  entitlement: {
    purchase_id: string;
    account_id: string;
    product: ProductId;
    status: PlanStatus;
    expires_at: string;
    will_renew: boolean;
    store: string | null;
    proof: string | null;
    verified_at: Generated<string>;
  };
}
