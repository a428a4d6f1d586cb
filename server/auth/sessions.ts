import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { ACCOUNT_COLUMNS, type Account, accountSchema } from '@/server/account/account';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import { NOW } from '@/server/database/time';
import { hashText } from './hash';

const TOKEN_BYTES = 32;
const IDLE_EXPIRY = sql<string>`now() + interval '90 days'`;
// The expiry moves at most once a day, so that reads do not write.
const IS_RENEWAL_DUE = sql<boolean>`session.expires_at < now() + interval '89 days'`;

export const signInResponseSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'SignInResult' });

export interface Session {
  tokenHash: Buffer;
  account: Account;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Database, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('session')
    .values({ token_hash: hashText(token), account_id: accountId, expires_at: IDLE_EXPIRY })
    .execute();
  return token;
}

const selectSessions = compileQuery((database, bind: Bind<{ tokenHashes: Buffer[] }>) =>
  database
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.account_id')
    .select([...ACCOUNT_COLUMNS, 'token_hash as tokenHash', IS_RENEWAL_DUE.as('isRenewalDue')])
    .where('token_hash', '=', database.fn.any(bind('tokenHashes')))
    .where('session.expires_at', '>', NOW)
);

async function renewSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database
    .updateTable('session')
    .set({ expires_at: IDLE_EXPIRY })
    .where('token_hash', '=', tokenHash)
    .execute();
}

/** Looks up each of `tokens`, in order, and extends the expiry of the valid ones. */
export async function findSessions(
  database: Database,
  tokens: string[]
): Promise<(Session | undefined)[]> {
  const tokenHashes = tokens.map(hashText);
  const rows = await selectSessions(database, { tokenHashes });
  const dueRows = rows.filter((row) => row.isRenewalDue);
  await Promise.all(dueRows.map((row) => renewSession(database, row.tokenHash)));

  const sessionsByHash = new Map<string, Session>();
  for (const { tokenHash, isRenewalDue: _isRenewalDue, ...account } of rows) {
    sessionsByHash.set(tokenHash.toString('hex'), { tokenHash, account });
  }
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash.toString('hex')));
}

export async function findSession(database: Database, token: string): Promise<Session | undefined> {
  const [session] = await findSessions(database, [token]);
  return session;
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.deleteFrom('session').where('token_hash', '=', tokenHash).execute();
}
