import { localVerifier } from '@/dev/billing/local-verifier';
import { buildServer } from '@/server/build-server';
import { migrateDatabase } from '@/server/database/migrate';
import type { PurchaseVerifier } from '@/server/entitlement/purchase-verifier';
import type { Mailer } from '@/server/mail/mailer';
import { parseSettings, serverSettingsSchema } from '@/server/settings';

interface LocalServerOptions {
  databaseUrl: string;
  mailer: Mailer;
  purchaseVerifier?: PurchaseVerifier | null;
  /** Defaults to a free port. */
  port?: number;
  environment?: Record<string, string>;
}

/** Migrates the database and starts the real server on loopback. */
export async function startLocalServer(options: LocalServerOptions) {
  const { databaseUrl, mailer, purchaseVerifier = localVerifier, port = 0, environment } = options;
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'error',
    ...environment,
  });
  await migrateDatabase(settings);
  const { server, context } = await buildServer({ settings, mailer, purchaseVerifier });
  const url = await server.listen({ host: '127.0.0.1', port });
  return { server, context, url };
}
