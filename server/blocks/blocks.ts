import type { Database } from '@/server/database/database';
import { assertIsNotAuthor } from '@/server/posts/permissions';
import { createPostNotFoundError, type PostKey } from '@/server/posts/read-posts';

/** A repeated block keeps its first name: replacing it would link two names of one person. */
export async function blockAuthor(
  database: Database,
  blockerId: string,
  key: PostKey
): Promise<void> {
  const post = await database
    .selectFrom('post')
    .select(['author_id', 'name_shown'])
    .where('id', '=', key.id)
    .where('type', '=', key.type)
    .executeTakeFirst();
  if (!post?.author_id || !post.name_shown) throw createPostNotFoundError(key);
  assertIsNotAuthor(post, blockerId);
  await database
    .insertInto('block')
    .values({ blocker_id: blockerId, blocked_id: post.author_id, name_shown: post.name_shown })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listBlocks(database: Database, blockerId: string) {
  return database
    .selectFrom('block')
    .select(['id', 'name_shown as nameShown', 'created_at as createdAt'])
    .where('blocker_id', '=', blockerId)
    .orderBy('created_at', 'desc')
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockId: string
): Promise<void> {
  await database
    .deleteFrom('block')
    .where('id', '=', blockId)
    .where('blocker_id', '=', blockerId)
    .execute();
}
