import { sql } from 'kysely';
import { z } from 'zod';
import type { Ref } from '@/lib/bible/ref';
import type { Database } from '@/server/database/database';
import { isVisibleTo } from '@/server/posts/visibility';

export const verseCountsSchema = z
  .object({ ref: z.string(), amenCount: z.int(), voiceCount: z.int(), amen: z.boolean() })
  .meta({ id: 'VerseCounts' });

type VerseCounts = z.infer<typeof verseCountsSchema>;

/**
 * Returns one item for each of `refs`, in order. `voice_count` holds what a signed-out reader is
 * counted, so only the posts of the viewer and of the accounts they block can correct it.
 */
export async function getVerseCounts(
  database: Database,
  viewerId: string | null,
  refs: Ref[]
): Promise<VerseCounts[]> {
  const { rows } = await sql<VerseCounts>`
    with correction as (
      select topic as ref,
        sum(${isVisibleTo(viewerId)}::integer - (status = 'visible')::integer) as total
      from post
      where topic = any(${refs}) and author_id = any(array(
        select blocked_id from block where blocker_id = ${viewerId} union all select ${viewerId}
      ))
      group by topic
    )
    select request.ref,
      coalesce((select total from amen_count where ref = request.ref), 0) as "amenCount",
      coalesce((select total from voice_count where ref = request.ref), 0)
        + coalesce(correction.total, 0) as "voiceCount",
      exists (select from amen where account_id = ${viewerId} and ref = request.ref) as amen
    from unnest(${refs}::text[]) with ordinality as request (ref, ordinal)
    left join correction on correction.ref = request.ref
    order by request.ordinal
  `.execute(database);
  return rows;
}
