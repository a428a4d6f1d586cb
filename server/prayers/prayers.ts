import type { Database } from '@/server/database/database';
import { lockAccount, lockPost, type PostRow } from '@/server/posts/locks';
import { assertIsAuthor } from '@/server/posts/permissions';
import { createPostChange } from '@/server/posts/post-change';
import { createPostNotFoundError, getVisiblePost } from '@/server/posts/read-posts';

/**
 * Runs `applyChange`, which returns whether it wrote a row, on the locked prayer. Rolls back with
 * `not_found` if the account cannot see the prayer.
 */
function changePrayer(
  database: Database,
  accountId: string,
  prayerId: string,
  applyChange: (transaction: Database, post: PostRow) => Promise<boolean>
) {
  const key = { type: 'prayer', id: prayerId } as const;
  return database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, accountId);
    const post = await lockPost(transaction, key);
    if (!post) throw createPostNotFoundError(key);
    const hasChanged = await applyChange(transaction, post);
    return {
      prayer: await getVisiblePost(transaction, accountId, key),
      changes: hasChanged ? [createPostChange(post)] : [],
    };
  });
}

export function markPrayed(database: Database, accountId: string, prayerId: string) {
  return changePrayer(database, accountId, prayerId, async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('prayed')
      .values({ post_id: prayerId, account_id: accountId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    return Boolean(numInsertedOrUpdatedRows);
  });
}

export function setAnswered(
  database: Database,
  accountId: string,
  prayerId: string,
  isAnswered: boolean
) {
  return changePrayer(database, accountId, prayerId, async (transaction, post) => {
    assertIsAuthor(post, accountId);
    if (post.is_answered === isAnswered) return false;
    await transaction
      .updateTable('post')
      .set({ is_answered: isAnswered })
      .where('id', '=', prayerId)
      .execute();
    return true;
  });
}
