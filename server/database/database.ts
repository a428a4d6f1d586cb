import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, type Pool } from 'pg';
import type { Tables } from './schema';

export type Database = Kysely<Tables>;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(cause: Error & { code?: string }) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE = /^(08|53|57)/;
const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map<string, string>();

/** Naming a statement makes PostgreSQL parse and plan it once for each connection. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new DatabaseUnavailableError(error);
  });
  let outage: DatabaseUnavailableError | undefined;

  async function runQuery(text: string, values: unknown[]) {
    if (outage) throw outage;
    const name = values.length > 0 ? getStatementName(text) : undefined;
    return client.query({ name, text, values }).catch((error: Error) => {
      if (error instanceof DatabaseError && !OUTAGE_SQLSTATE.test(error.code ?? '')) throw error;
      outage = new DatabaseUnavailableError(error);
      throw outage;
    });
  }

  return {
    // The cast drops Kysely's cursor overload, which is unused.
    query: runQuery as unknown as PostgresPoolClient['query'],
    // Releasing with an error destroys the connection, which may still be inside a transaction.
    release: () => client.release(outage),
  };
}

/** `destroy()` on the result also ends `pool`. */
export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
  });
}
