import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import { lockAccount, lockPost } from '@/server/posts/locks';
import { assertIsNotAuthor, assertNotBanned } from '@/server/posts/permissions';
import type { PostChange } from '@/server/posts/post-change';
import { applyReportThreshold, eraseDeletedPosts } from '@/server/posts/post-status';
import { createPostNotFoundError } from '@/server/posts/read-posts';
import { consumeRateLimit } from '@/server/rate-limit/rate-limit';
import type { NewReport } from './schemas';

export const REPORT_RATE_LIMIT = { name: 'reports', maxCount: 20, windowSeconds: 60 * 60 };

export async function getStudyEntry(database: Database, entryId: string) {
  const entry = await database
    .selectFrom('study_entry')
    .select('hidden')
    .where('id', '=', entryId)
    .executeTakeFirst();
  if (!entry) throw new ApiError('not_found', `No commentary entry has the id ${entryId}.`);
  return entry;
}

/** A repeated report is ignored and is not rate-limited. */
async function insertReport(
  transaction: Database,
  reporterId: string,
  { targetType, targetId, reason, note }: NewReport
): Promise<void> {
  const inserted = await transaction
    .insertInto('report')
    .values({ reporter_id: reporterId, target_type: targetType, target_id: targetId, reason, note })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) await consumeRateLimit(transaction, REPORT_RATE_LIMIT, reporterId);
}

export function createReport(
  database: Database,
  reporterId: string,
  report: NewReport
): Promise<PostChange[]> {
  return database.transaction().execute(async (transaction) => {
    assertNotBanned(await lockAccount(transaction, reporterId));
    if (report.targetType === 'study') {
      const { hidden } = await getStudyEntry(transaction, report.targetId);
      if (!hidden) await insertReport(transaction, reporterId, report);
      return [];
    }

    // The lock serializes parallel reports, so that each one counts those before it.
    const key = { type: report.targetType, id: report.targetId };
    const post = await lockPost(transaction, key);
    if (!post || post.status === 'deleted') throw createPostNotFoundError(key);
    assertIsNotAuthor(post, reporterId);
    if (post.status === 'hidden') return [];
    await insertReport(transaction, reporterId, report);
    return applyReportThreshold(transaction, [post.id]);
  });
}

/** Retires the open reports of a banned or deleted account, which no longer count. */
export async function retireReportsBy(
  transaction: Database,
  reporterId: string
): Promise<PostChange[]> {
  const posts = await transaction
    .selectFrom('post')
    .innerJoin('report', 'report.post_id', 'post.id')
    .select('post.id')
    .where('reporter_id', '=', reporterId)
    .where('state', '=', 'open')
    .forUpdate('post')
    .execute();
  await transaction
    .updateTable('report')
    .set({ state: 'dismissed' })
    .where('reporter_id', '=', reporterId)
    .where('state', '=', 'open')
    .execute();
  const postIds = posts.map((post) => post.id);
  await eraseDeletedPosts(transaction, postIds);
  return applyReportThreshold(transaction, postIds);
}
