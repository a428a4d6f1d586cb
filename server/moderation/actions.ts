import type { ModerationAction } from '@/lib/community/moderation';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import { lockBulkChanges, lockPost } from '@/server/posts/locks';
import type { PostChange } from '@/server/posts/post-change';
import { eraseDeletedPosts, setPostStatus } from '@/server/posts/post-status';
import { createPostNotFoundError, type PostKey } from '@/server/posts/read-posts';
import { getStudyEntry, retireReportsBy } from '@/server/reports/reports';
import type { ReportTarget } from '@/server/reports/schemas';
import { banAuthor } from './bans';

interface Decision extends ReportTarget {
  moderatorId: string;
  action: ModerationAction;
}

/** Closes the open reports on the target and writes the audit log. */
async function recordDecision(
  transaction: Database,
  { moderatorId, action, targetType, targetId }: Decision,
  authorId: string | null
): Promise<void> {
  const target = { target_type: targetType, target_id: targetId };
  await transaction
    .updateTable('report')
    .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
    .where(({ and }) => and({ ...target, state: 'open' }))
    .execute();
  await transaction
    .insertInto('moderation_action')
    .values({ ...target, moderator_id: moderatorId, action, author_id: authorId })
    .execute();
}

async function moderateStudyEntry(transaction: Database, decision: Decision): Promise<void> {
  if (decision.action === 'ban') {
    throw new ApiError('invalid_request', 'The action ban does not apply to targetType study.');
  }
  await getStudyEntry(transaction, decision.targetId);
  await transaction
    .updateTable('study_entry')
    .set({ hidden: decision.action === 'hide' })
    .where('id', '=', decision.targetId)
    .execute();
  await recordDecision(transaction, decision, null);
}

async function moderatePost(
  transaction: Database,
  decision: Decision,
  key: PostKey
): Promise<PostChange[]> {
  const bannedId = decision.action === 'ban' ? await banAuthor(transaction, key) : undefined;
  const post = await lockPost(transaction, key);
  if (!post) throw createPostNotFoundError(key);
  const restorations = bannedId ? await retireReportsBy(transaction, bannedId) : [];

  await recordDecision(transaction, decision, post.author_id);
  await eraseDeletedPosts(transaction, [post.id]);
  const status = decision.action === 'dismiss' ? 'visible' : 'hidden';
  return [...(await setPostStatus(transaction, post, status)), ...restorations];
}

/** `dismiss` restores the target, `hide` hides it, and `ban` also bans its author. */
export function applyDecision(database: Database, decision: Decision): Promise<PostChange[]> {
  return database.transaction().execute(async (transaction) => {
    await lockBulkChanges(transaction);
    const { targetType: type, targetId: id } = decision;
    if (type !== 'study') return moderatePost(transaction, decision, { type, id });
    await moderateStudyEntry(transaction, decision);
    return [];
  });
}
