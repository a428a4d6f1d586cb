import { type Expression, type RawBuilder, sql } from 'kysely';

/** An account id, null for a signed-out reader, or an SQL expression for either. */
export type ViewerId = string | null | Expression<string | null>;

/**
 * The one rule for whether a viewer sees a row of `post`, used by lists, counts and pushes.
 * Pass `status` to evaluate it for a status other than the stored one.
 */
export function isVisibleTo(
  viewerId: ViewerId,
  status: Expression<unknown> = sql.ref('post.status')
): RawBuilder<boolean> {
  return sql<boolean>`(${status} <> 'deleted' and case
    when post.author_id = ${viewerId} then true
    else ${status} = 'visible' and not exists (
      select from block where blocker_id = ${viewerId} and blocked_id = post.author_id
    )
  end)`;
}
