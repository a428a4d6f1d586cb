import type { Account } from '@/server/account/account';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import { consumeRateLimit } from '@/server/rate-limit/rate-limit';
import { assertTextAllowed } from '@/server/text-filter/text-filter';
import { assertCanPost } from './permissions';
import { createPostChange, type PostChange } from './post-change';
import { findVisiblePost, type PostKey } from './read-posts';

export const POST_RATE_LIMIT = { name: 'posts', maxCount: 30, windowSeconds: 10 * 60 };

export interface NewPost extends PostKey {
  topic: string;
  body: string;
  /** Defaults to the author's display name. */
  nameShown?: string;
}

/** Inserts nothing, and returns no change, if `post.id` is in use. */
async function insertPost(
  context: ServerContext,
  author: Account,
  { nameShown, ...post }: NewPost
): Promise<PostChange[]> {
  await assertCanPost(context, author);
  const name = nameShown ?? author.displayName;
  assertTextAllowed({ nameShown: name, body: post.body });

  return context.database.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('post')
      .values({ ...post, author_id: author.id, name_shown: name })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(['id', 'topic'])
      .executeTakeFirst();
    if (!inserted) return [];
    // Counting after the insert exempts parallel retries. Exceeding the limit rolls it back.
    await consumeRateLimit(transaction, POST_RATE_LIMIT, author.id);
    return [createPostChange({ ...inserted, status: 'deleted' })];
  });
}

/** Idempotent: a retry with the same `id` returns the stored post without any further check. */
export async function createPost(context: ServerContext, author: Account, newPost: NewPost) {
  const storedPost = await findVisiblePost(context.database, author.id, newPost);
  if (storedPost?.isMine) return { post: storedPost, changes: [] };

  const changes = await insertPost(context, author, newPost);
  const post = await findVisiblePost(context.database, author.id, newPost);
  if (!post?.isMine) {
    throw new ApiError('conflict', `The id ${newPost.id} belongs to a deleted or different post.`);
  }
  return { post, changes };
}
