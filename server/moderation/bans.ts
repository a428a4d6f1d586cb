import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import { lockBulkChanges } from '@/server/posts/locks';
import type { PostKey } from '@/server/posts/read-posts';

/** Bans the author of a post under the name that the post shows. Returns the account's id. */
export async function banAuthor(transaction: Database, { type, id }: PostKey): Promise<string> {
  const author = await transaction
    .selectFrom('post')
    .innerJoin('account', 'account.id', 'post.author_id')
    .select(['account.id', 'account.role', 'post.name_shown'])
    .where('post.id', '=', id)
    .where('post.type', '=', type)
    .executeTakeFirst();
  if (!author) throw new ApiError('not_found', `The ${type} ${id} or its author does not exist.`);
  if (author.role === 'moderator') throw new ApiError('forbidden', 'A moderator cannot be banned.');

  await transaction
    .insertInto('ban')
    .values({ account_id: author.id, name_shown: author.name_shown })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await setBanned(transaction, author.id, true);
  return author.id;
}

async function setBanned(transaction: Database, accountId: string, banned: boolean): Promise<void> {
  await transaction.updateTable('account').set({ banned }).where('id', '=', accountId).execute();
}

export function listBans(database: Database) {
  return database
    .selectFrom('ban')
    .innerJoin('account', 'account.id', 'ban.account_id')
    .select(({ fn }) => [
      'ban.id',
      fn.coalesce('ban.name_shown', 'account.display_name').as('nameShown'),
      'ban.created_at as bannedAt',
    ])
    .orderBy('ban.created_at', 'desc')
    .execute();
}

/** Idempotent. Hidden posts stay hidden, and retired reports stay retired. */
export function deleteBan(database: Database, moderatorId: string, banId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockBulkChanges(transaction);
    const ban = await transaction
      .deleteFrom('ban')
      .where('id', '=', banId)
      .returning('account_id')
      .executeTakeFirst();
    if (!ban) return;
    await setBanned(transaction, ban.account_id, false);
    await transaction
      .insertInto('moderation_action')
      .values({
        moderator_id: moderatorId,
        action: 'unban',
        target_type: 'ban',
        target_id: banId,
        author_id: ban.account_id,
      })
      .execute();
  });
}
