import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Database } from '@/server/database/database';
import type { PurchaseVerifier } from '@/server/entitlement/purchase-verifier';
import type { Mailer } from '@/server/mail/mailer';
import type { ServerSettings } from '@/server/settings';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What an entry point passes to the server. */
export interface ServerDependencies {
  settings: ServerSettings;
  mailer: Mailer;
  /** With null, the server rejects every proof of purchase. */
  purchaseVerifier: PurchaseVerifier | null;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  pool: Pool;
}
