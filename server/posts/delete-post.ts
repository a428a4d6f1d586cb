import type { Database } from '@/server/database/database';
import { lockPost } from './locks';
import { assertIsAuthor } from './permissions';
import type { PostChange } from './post-change';
import { eraseDeletedPosts, setPostStatus } from './post-status';
import type { PostKey } from './read-posts';

/** Idempotent, also for an id that the server never received. */
export function deletePost(
  database: Database,
  accountId: string,
  key: PostKey
): Promise<PostChange[]> {
  return database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, key);
    if (!post || post.status === 'deleted') return [];
    assertIsAuthor(post, accountId);
    const changes = await setPostStatus(transaction, post, 'deleted');
    await eraseDeletedPosts(transaction, [post.id]);
    return changes;
  });
}
