import { sql } from 'kysely';
import { z } from 'zod';
import {
  POST_PAGE_SIZE,
  POST_STATUSES,
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
} from '@/lib/community/posts';
import type { Database } from '@/server/database/database';
import { timestampSchema } from '@/server/http/schemas';
import { createPage } from '@/server/posts/read-posts';
import { createCursorSchema } from '@/server/posts/schemas';
import { formatTimestamp } from '@/server/posts/timestamps';

// A commentary entry can have 99,000 characters. Its verse's Study screen shows all of them.
const MAX_EXCERPT_LENGTH = 2000;

export const queueItemSchema = z
  .object({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: z.string(),
    nameShown: z.string().nullable(),
    body: z.string(),
    ref: z.string().nullable(),
    status: z.enum([...POST_STATUSES, 'deleted']),
    canBan: z.boolean(),
    isAuthorBanned: z.boolean(),
    reports: z.array(
      z.object({
        reason: z.enum(REPORT_REASONS),
        note: z.string().nullable(),
        createdAt: timestampSchema,
      })
    ),
  })
  .meta({ id: 'ModerationQueueItem' });

/** The `priority` and `first_report_id` of the last item of the previous page. */
export const queueCursorSchema = createCursorSchema(/^[01]\.\d{1,15}$/);

type QueueRow = z.infer<typeof queueItemSchema> & { priority: number; first_report_id: number };

/** Lists the targets that have open reports: hidden ones first, then the longest waiting. */
export async function listQueue(database: Database, cursor: string | undefined) {
  const [priority, firstReportId] = (cursor || '0.0').split('.');
  const { rows } = await sql<QueueRow>`
    with target as (
      select target_type, target_id, post_id, study_entry_id, min(id) as first_report_id,
        json_agg(json_build_object(
          'reason', reason,
          'note', note,
          'createdAt', ${formatTimestamp('created_at')}
        ) order by id) as reports
      from report
      where state = 'open'
      group by target_type, target_id, post_id, study_entry_id
    ), item as (
      select target.*, post.name_shown, post.body, post.status,
        case when post.type = 'voice' then post.topic end as ref,
        (author.role = 'user' and not author.banned) is true as can_ban,
        author.banned is true as is_author_banned
      from target
      join post on post.id = target.post_id
      left join account as author on author.id = post.author_id
      union all
      select target.*, source.author,
        case when char_length(entry.body) > ${MAX_EXCERPT_LENGTH}
          then left(entry.body, ${MAX_EXCERPT_LENGTH}) || '…' else entry.body end,
        case when entry.hidden then 'hidden' else 'visible' end,
        entry.start_ref, false, false
      from target
      join study_entry as entry on entry.id = target.study_entry_id
      join study_source as source on source.id = entry.source_id
    )
    select target_type as "targetType", target_id as "targetId", name_shown as "nameShown", body,
      ref, status, can_ban as "canBan", is_author_banned as "isAuthorBanned", reports, priority,
      first_report_id
    from item, lateral (
      select case when status in ('under_review', 'hidden') then 0 else 1 end as priority
    ) as ranking
    where (priority, first_report_id) > (${priority}, ${firstReportId})
    order by priority, first_report_id
    limit ${POST_PAGE_SIZE + 1}
  `.execute(database);
  return createPage(rows, (row) => `${row.priority}.${row.first_report_id}`);
}
