import { type Selectable, sql } from 'kysely';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import type { PostKey } from './read-posts';
import type { PostTables } from './tables';

// To avoid deadlocks, a transaction takes its locks in this order: the bulk change lock, accounts,
// posts, and last the counter rows that triggers update.

const BULK_CHANGE_LOCK_ID = 1;

export type PostRow = Selectable<PostTables['post']>;

/** Serializes the rare transactions that change many posts: moderation and account deletion. */
export async function lockBulkChanges(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${BULK_CHANGE_LOCK_ID})`.execute(transaction);
}

/** Keeps the account from being banned or deleted until the transaction ends. */
export function lockAccount(transaction: Database, accountId: string) {
  return transaction
    .selectFrom('account')
    .select('banned')
    .where('id', '=', accountId)
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The account was deleted.'));
}

export function lockPost(
  transaction: Database,
  { type, id }: PostKey
): Promise<PostRow | undefined> {
  return transaction
    .selectFrom('post')
    .selectAll()
    .where('id', '=', id)
    .where('type', '=', type)
    .forUpdate()
    .executeTakeFirst();
}
