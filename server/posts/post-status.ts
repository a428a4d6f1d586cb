import { sql } from 'kysely';
import type { Database } from '@/server/database/database';
import type { PostRow } from './locks';
import { createPostChange, type PostChange } from './post-change';
import type { StoredPostStatus } from './tables';

// Every function here requires that the transaction has locked the posts.

const AUTO_HIDE_REPORT_COUNT = 3;

/** The number of open reports on a row of `post`. */
export const OPEN_REPORT_COUNT = sql<number>`(
  select count(*) from report where report.post_id = post.id and report.state = 'open'
)`;

/** Moves posts between `visible` and `under_review` according to their open reports. */
export async function applyReportThreshold(
  transaction: Database,
  postIds: string[]
): Promise<PostChange[]> {
  const expectedStatus = sql<StoredPostStatus>`case
    when ${OPEN_REPORT_COUNT} >= ${AUTO_HIDE_REPORT_COUNT} then 'under_review' else 'visible'
  end`;
  const changedPosts = await transaction
    .updateTable('post')
    .set({ status: expectedStatus })
    .where('id', '=', sql<string>`any(${postIds})`)
    .where('status', 'in', ['visible', 'under_review'])
    .where('status', '<>', expectedStatus)
    .returning(['id', 'topic', 'status'])
    .execute();
  return changedPosts.map(({ status, ...post }) => ({
    ...post,
    previousStatus: status === 'visible' ? 'under_review' : 'visible',
  }));
}

/** Erases the body of deleted posts that have no open report, or the row if it has no author. */
export async function eraseDeletedPosts(transaction: Database, postIds: string[]): Promise<void> {
  const isErasable = sql<boolean>`
    id = any(${postIds}) and status = 'deleted' and ${OPEN_REPORT_COUNT} = 0`;
  await transaction.deleteFrom('post').where(isErasable).where('author_id', 'is', null).execute();
  await transaction.updateTable('post').set({ body: '' }).where(isErasable).execute();
}

/** `deleted` is final: no later status replaces it. */
export async function setPostStatus(
  transaction: Database,
  post: PostRow,
  status: StoredPostStatus
): Promise<PostChange[]> {
  if (post.status === 'deleted' || post.status === status) return [];
  await transaction.updateTable('post').set({ status }).where('id', '=', post.id).execute();
  return [createPostChange(post)];
}
