import { Pool, TypeOverrides, types } from 'pg';
import type { DatabaseSettings } from '@/server/settings';

const CONNECTION_TIMEOUT_MS = 4000;

function createTypeParsers(): TypeOverrides {
  const { TIMESTAMPTZ, DATE, INT8 } = types.builtins;
  const parseTimestamp: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

/** Without `queryTimeoutMs`, as for migrations and imports, a query may run for any time. */
export function createPool(settings: DatabaseSettings, queryTimeoutMs?: number): Pool {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // PostgreSQL enforces these two, so that a client that vanished leaves no lock behind.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // A lost connection also rejects its query. Without a listener the event ends the process.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
