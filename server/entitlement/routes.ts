import { z } from 'zod';
import { PLAN_STATUSES, PRODUCT_IDS } from '@/lib/plans/plan';
import { getSession } from '@/server/auth/access';
import { timestampSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { consumeRateLimit } from '@/server/rate-limit/rate-limit';
import { claimPurchase, getEntitlement } from './entitlements';

const PROOFS = { name: 'purchase_proofs', maxCount: 30, windowSeconds: 10 * 60 };

const entitlementSchema = z.object({
  isActive: z.boolean(),
  plan: z
    .object({
      product: z.enum(PRODUCT_IDS),
      status: z.enum(PLAN_STATUSES),
      expiresAt: timestampSchema,
      willRenew: z.boolean(),
    })
    .nullable(),
});

const proofSchema = z.object({
  store: z.string().regex(/^[a-z]{1,20}$/),
  proof: z.string().regex(/^[ -~]+$/, 'must be printable ASCII'),
});

export function registerEntitlementRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/entitlement',
    { schema: { operationId: 'getEntitlement', response: { 200: entitlementSchema } } },
    (request) => getEntitlement(context, getSession(request).account.id)
  );

  server.post(
    '/entitlement',
    {
      schema: {
        operationId: 'claimPurchase',
        body: proofSchema,
        response: { 200: entitlementSchema },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      await consumeRateLimit(context.database, PROOFS, account.id);
      await claimPurchase(context, account.id, request.body);
      return getEntitlement(context, account.id);
    }
  );
}
