import { sql } from 'kysely';
import { z } from 'zod';
import type { Ref } from '@/lib/bible/ref';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import { isVisibleTo, type ViewerId } from '@/server/posts/visibility';

export const verseCountsSchema = z
  .object({ ref: z.string(), amenCount: z.int(), voiceCount: z.int(), amen: z.boolean() })
  .meta({ id: 'VerseCounts' });

type VerseCounts = z.infer<typeof verseCountsSchema>;

/**
 * Counts the Voices on `request.ref` that the viewer sees. `voice_count` has the public total, and
 * only the posts of the viewer and of the accounts they block can differ from it.
 */
function countVisibleVoices(viewerId: ViewerId) {
  return sql<number>`coalesce((
    select total + (
      select coalesce(sum(${isVisibleTo(viewerId)}::integer - (status = 'visible')::integer), 0)
      from post
      where topic = request.ref and author_id = any(array(
        select blocked_id from block where blocker_id = ${viewerId} union all select ${viewerId}
      ))
    )
    from voice_count where ref = request.ref
  ), 0)`;
}

// The subquery around `refs` hides their number from the planner, so that one plan is reused.
const selectCounts = compileQuery(
  (database, bind: Bind<{ viewerId: string | null; refs: Ref[] }>) => {
    const refs = sql<{ ref: Ref; ordinal: number }>`
      unnest((select ${bind('refs')}::text[])) with ordinality`;
    return database
      .selectFrom(refs.as<'request'>(sql`request (ref, ordinal)`))
      .select([
        'ref',
        countVisibleVoices(bind('viewerId')).as('voiceCount'),
        sql<number>`coalesce(
          (select total from amen_count where ref = request.ref), 0
        )`.as('amenCount'),
        sql<boolean>`(
          select true from amen where account_id = ${bind('viewerId')} and ref = request.ref
        ) is true`.as('amen'),
      ])
      .orderBy('ordinal');
  }
);

/** Returns one item for each of `refs`, in order. */
export function getVerseCounts(
  database: Database,
  viewerId: string | null,
  refs: Ref[]
): Promise<VerseCounts[]> {
  return selectCounts(database, { viewerId, refs });
}
