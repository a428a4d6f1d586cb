import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

// DATABASE_URL is never read in dev/, so that test logins cannot reach real data.
const ADMIN_URL = process.env.DEV_DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';
const DUPLICATE_DATABASE = '42P04';

async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client({ connectionString: ADMIN_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database on the DEV_DATABASE_URL server if it is missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const statement = `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`;
  await runAdminStatement(statement).catch((error: Error & { code?: string }) => {
    if (error.code === DUPLICATE_DATABASE) return;
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set ` +
        'DEV_DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role with CREATEDB.'
    );
  });
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `wicklight_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => runAdminStatement(`drop database ${escapeIdentifier(name)} with (force)`),
  };
}
