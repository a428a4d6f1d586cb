import { sql } from 'kysely';
import { hashText } from '@/server/auth/hash';
import type { Database } from '@/server/database/database';
import { lockBulkChanges } from '@/server/posts/locks';
import { createPostChange, type PostChange } from '@/server/posts/post-change';
import { OPEN_REPORT_COUNT } from '@/server/posts/post-status';
import { retireReportsBy } from '@/server/reports/reports';

/** Keeps the account's reported posts, unnamed, and returns every change that deletion causes. */
async function detachPosts(transaction: Database, accountId: string): Promise<PostChange[]> {
  const affectedPostIds = sql<string>`(
    select id from post where author_id = ${accountId}
    union select post_id from prayed where account_id = ${accountId}
  )`;
  const affectedPosts = await transaction
    .selectFrom('post')
    .select(['id', 'topic', 'status'])
    .where('id', 'in', affectedPostIds)
    .forUpdate()
    .execute();
  const restorations = await retireReportsBy(transaction, accountId);
  await transaction
    .updateTable('post')
    .set({ author_id: null, name_shown: null, status: 'deleted' })
    .where('author_id', '=', accountId)
    .where(OPEN_REPORT_COUNT, '>', 0)
    .execute();
  return [...affectedPosts.map(createPostChange), ...restorations];
}

/**
 * Foreign keys cascade to every row of the account. Only the hash of a banned address and unnamed
 * posts with open reports remain. The caller publishes the returned changes.
 */
export function deleteAccount(database: Database, accountId: string): Promise<PostChange[]> {
  return database.transaction().execute(async (transaction) => {
    await lockBulkChanges(transaction);
    const account = await transaction
      .selectFrom('account')
      .select(['email', 'banned'])
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirst();
    if (!account) return [];

    const changes = await detachPosts(transaction, accountId);
    await transaction.deleteFrom('account').where('id', '=', accountId).execute();

    const emailHash = hashText(account.email);
    await transaction.deleteFrom('sign_in_code').where('email_hash', '=', emailHash).execute();
    await transaction
      .deleteFrom('rate_limit')
      .where('subject_hash', 'in', [emailHash, hashText(accountId)])
      .execute();
    if (account.banned) {
      await transaction
        .insertInto('banned_email')
        .values({ email_hash: emailHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return changes;
  });
}
