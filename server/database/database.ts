import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, type Pool, type PoolClient } from 'pg';
import type { Tables } from './schema';

export type Database = Kysely<Tables>;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(cause: Error & { code?: string }) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

// Errors that a new connection may not meet. Classes: connection exception, insufficient resources,
// operator intervention. 25006: a failover left this host read-only. 0A000: another instance's
// migration changed the columns of a prepared statement.
const OUTAGE_SQLSTATE = /^(08|53|57|25006|0A000)/;
const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map<string, string>();

/** Naming a statement makes PostgreSQL parse and plan it once for each connection. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** A checked-out connection that prepares its statements and reports outages as such. */
class PreparingClient {
  private outage: DatabaseUnavailableError | undefined;

  constructor(private readonly client: PoolClient) {}

  async query(text: string, values: unknown[]) {
    if (this.outage) throw this.outage;
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      return await this.client.query({ name, text, values });
    } catch (error) {
      if (error instanceof DatabaseError && !OUTAGE_SQLSTATE.test(error.code ?? '')) throw error;
      this.outage = new DatabaseUnavailableError(error as Error);
      throw this.outage;
    }
  }

  release(): void {
    // Releasing with an error destroys the connection, which may still be inside a transaction.
    this.client.release(this.outage);
  }
}

async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
  try {
    // The cast drops Kysely's cursor overload of `query`, which is unused.
    return new PreparingClient(await pool.connect()) as unknown as PostgresPoolClient;
  } catch (error) {
    throw new DatabaseUnavailableError(error as Error);
  }
}

/** `destroy()` on the result also ends `pool`. */
export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
  });
}
