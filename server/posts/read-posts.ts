import { sql } from 'kysely';
import { POST_PAGE_SIZE, type PostStatus, type PostType } from '@/lib/community/posts';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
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
  'post.created_at as createdAt',
  'post.is_answered as isAnswered',
  'post.prayed_count as prayedCount',
  // A post that passes `isVisibleTo` has a name and is not deleted.
  sql<string>`post.name_shown`.as('nameShown'),
  sql<PostStatus>`post.status`.as('status'),
] as const;

/** The fields of a post that depend on who is viewing it. */
export function getViewerColumns(viewerId: ViewerId) {
  return [
    sql<boolean>`post.author_id = ${viewerId}`.as('isMine'),
    sql<boolean>`post.prayed_count > 0 and exists (
      select from prayed where prayed.account_id = ${viewerId} and prayed.post_id = post.id
    )`.as('hasPrayed'),
  ] as const;
}

export function findVisiblePost(database: Database, viewerId: string, { type, id }: PostKey) {
  return database
    .selectFrom('post')
    .select([...POST_COLUMNS, ...getViewerColumns(viewerId)])
    .where('id', '=', id)
    .where('type', '=', type)
    .where(isVisibleTo(viewerId))
    .executeTakeFirst();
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

/** Returns one page of the posts in `topics`, newest first. */
export async function listPosts(
  database: Database,
  viewerId: string,
  topics: string[],
  cursor: string | undefined
) {
  const rowLimit = sql.lit(POST_PAGE_SIZE + 1);
  const topicRows = sql.join(topics.map((topic) => sql`(${topic})`));
  // The lateral join reads at most one page from the index for each topic, however large it is.
  const rows = await database
    .selectFrom(sql<{ topic: string }>`(values ${topicRows})`.as<'request'>(sql`request (topic)`))
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('post')
        .selectAll('post')
        .whereRef('post.topic', '=', 'request.topic')
        .where('sequence_number', '<', cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER)
        .where(isVisibleTo(viewerId))
        .orderBy('sequence_number', 'desc')
        .limit(rowLimit)
        .as('post')
    )
    .select([...POST_COLUMNS, ...getViewerColumns(viewerId), 'sequence_number'])
    .orderBy('sequence_number', 'desc')
    .limit(rowLimit)
    .execute();
  return createPage(rows, (row) => String(row.sequence_number));
}
