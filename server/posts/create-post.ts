import type { Account } from '@/server/account/account';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import { consumeRateLimit } from '@/server/rate-limit/rate-limit';
import { assertTextAllowed } from '@/server/text-filter/text-filter';
import { assertCanPost } from './permissions';
import { createPostChange } from './post-change';
import { findVisiblePost, getViewerColumns, POST_COLUMNS, type PostKey } from './read-posts';

export const POST_RATE_LIMIT = { name: 'posts', maxCount: 30, windowSeconds: 10 * 60 };

interface NewPost extends PostKey {
  topic: string;
  body: string;
  /** Defaults to the author's display name. */
  nameShown?: string;
}

const insertPost = compileQuery(
  (database, bind: Bind<NewPost & { authorId: string; name: string | null }>) =>
    database
      .insertInto('post')
      .values({
        id: bind('id'),
        type: bind('type'),
        topic: bind('topic'),
        body: bind('body'),
        author_id: bind('authorId'),
        name_shown: bind('name'),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning([...POST_COLUMNS, ...getViewerColumns(bind('authorId'))])
);

/** Returns undefined if `newPost.id` is in use. */
async function checkAndInsertPost(context: ServerContext, author: Account, newPost: NewPost) {
  await assertCanPost(context, author);
  const name = newPost.nameShown ?? author.displayName;
  assertTextAllowed({ nameShown: name, body: newPost.body });

  return context.database.transaction().execute(async (transaction) => {
    const [post] = await insertPost(transaction, { ...newPost, authorId: author.id, name });
    // Counting after the insert exempts parallel retries. Exceeding the limit rolls it back.
    if (post) await consumeRateLimit(transaction, POST_RATE_LIMIT, author.id);
    return post;
  });
}

/** Idempotent: a retry with the same `id` returns the stored post without any further check. */
export async function createPost(context: ServerContext, author: Account, newPost: NewPost) {
  const storedPost = await findVisiblePost(context.database, author.id, newPost);
  if (storedPost?.isMine) return { post: storedPost, changes: [] };

  const post = await checkAndInsertPost(context, author, newPost);
  if (post) {
    const change = createPostChange({ id: post.id, topic: newPost.topic, status: 'deleted' });
    return { post, changes: [change] };
  }

  const parallelPost = await findVisiblePost(context.database, author.id, newPost);
  if (parallelPost?.isMine) return { post: parallelPost, changes: [] };
  throw new ApiError('conflict', `The id ${newPost.id} belongs to a deleted or different post.`);
}
