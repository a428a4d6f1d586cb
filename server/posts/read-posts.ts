import { sql } from 'kysely';
import { POST_PAGE_SIZE, type PostStatus, type PostType } from '@/lib/community/posts';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import { formatTimestamp } from './timestamps';
import { isVisibleTo, type ViewerId } from './visibility';

export interface PostKey {
  type: PostType;
  id: string;
}

export function createPostNotFoundError({ type, id }: PostKey): ApiError {
  return new ApiError('not_found', `No ${type} has the id ${id}.`);
}

/** Has the fields of both `Voice` and `Prayer`. The schema of each drops those of the other. */
export const POST_COLUMNS = [
  'post.id',
  'post.topic as ref',
  'post.body',
  'post.is_answered as isAnswered',
  'post.prayed_count as prayedCount',
  formatTimestamp('post.created_at').as('createdAt'),
  // A post that passes `isVisibleTo` has a name and is not deleted.
  sql<string>`post.name_shown`.as('nameShown'),
  sql<PostStatus>`post.status`.as('status'),
] as const;

/** The fields of a post that depend on who is viewing it. */
export function getViewerColumns(viewerId: ViewerId) {
  return [
    sql<boolean>`post.author_id = ${viewerId}`.as('isMine'),
    // With `exists`, PostgreSQL may read all of the viewer's rows instead of looking up one.
    sql<boolean>`post.prayed_count > 0 and (
      select true from prayed where prayed.account_id = ${viewerId} and prayed.post_id = post.id
    ) is true`.as('hasPrayed'),
  ] as const;
}

const selectVisiblePost = compileQuery((database, bind: Bind<PostKey & { viewerId: string }>) =>
  database
    .selectFrom('post')
    .select([...POST_COLUMNS, ...getViewerColumns(bind('viewerId'))])
    .where('id', '=', bind('id'))
    .where('type', '=', bind('type'))
    .where(isVisibleTo(bind('viewerId')))
);

export async function findVisiblePost(database: Database, viewerId: string, { type, id }: PostKey) {
  const [post] = await selectVisiblePost(database, { viewerId, type, id });
  return post;
}

export async function getVisiblePost(database: Database, viewerId: string, key: PostKey) {
  const post = await findVisiblePost(database, viewerId, key);
  if (!post) throw createPostNotFoundError(key);
  return post;
}

/** Builds a list response from the result of a query with a limit of `POST_PAGE_SIZE + 1`. */
export function createPage<Row>(rows: Row[], formatCursor: (row: Row) => string) {
  const items = rows.slice(0, POST_PAGE_SIZE);
  const lastItem = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? formatCursor(lastItem) : null };
}

// Reads at most one page from the index for each topic. The subqueries hide the topics and the
// limit from the planner. Otherwise it would plan every request anew, and where it expects less
// than a page it could sort a whole topic, which is slow on the few that have most of the posts.
const selectPage = compileQuery(
  (database, bind: Bind<{ viewerId: string; topics: string[]; cursor: number }>) => {
    const topics = sql<{ topic: string }>`unnest((select ${bind('topics')}::text[]))`;
    const rowLimit = sql<number>`(select ${sql.lit(POST_PAGE_SIZE + 1)})`;
    return database
      .selectFrom(topics.as<'request'>(sql`request (topic)`))
      .crossJoinLateral(({ selectFrom }) =>
        selectFrom('post')
          .selectAll('post')
          .whereRef('post.topic', '=', 'request.topic')
          .where('sequence_number', '<', bind('cursor'))
          .where(isVisibleTo(bind('viewerId')))
          .orderBy('sequence_number', 'desc')
          .limit(rowLimit)
          .as('post')
      )
      .select([...POST_COLUMNS, ...getViewerColumns(bind('viewerId')), 'sequence_number'])
      .orderBy('sequence_number', 'desc')
      .limit(rowLimit);
  }
);

/** Returns one page of the posts in `topics`, newest first. */
export async function listPosts(
  database: Database,
  viewerId: string,
  topics: string[],
  cursor: string | undefined
) {
  const rows = await selectPage(database, {
    viewerId,
    topics,
    cursor: cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER,
  });
  return createPage(rows, (row) => String(row.sequence_number));
}
