import { type RawBuilder, sql } from 'kysely';

/** Formats a `timestamptz` column as `Date.toISOString` does, without creating a `Date` for it. */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
