import { type RawBuilder, sql } from 'kysely';

/** The database's clock, which all instances share. */
export const NOW = sql<string>`now()`;

export function addSecondsToNow(seconds: number | RawBuilder<number>): RawBuilder<string> {
  return sql<string>`now() + make_interval(secs => ${seconds})`;
}
