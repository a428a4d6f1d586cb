import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { hashText } from '@/server/auth/hash';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import { addSecondsToNow } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';

/** A fixed-window limit, counted in PostgreSQL so that all instances share it. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

const IS_WINDOW_OPEN = sql`rate_limit.expires_at > now()`;

const incrementCounter = compileQuery((database, bind: Bind<RateLimit & { subjectHash: Buffer }>) =>
  database
    .insertInto('rate_limit')
    .values({
      subject_hash: bind('subjectHash'),
      name: bind('name'),
      request_count: 1,
      expires_at: addSecondsToNow(bind('windowSeconds')),
    })
    .onConflict((conflict) =>
      conflict.columns(['subject_hash', 'name']).doUpdateSet({
        request_count: sql`case when ${IS_WINDOW_OPEN} then rate_limit.request_count + 1 else 1 end`,
        expires_at: sql`case when ${IS_WINDOW_OPEN} then rate_limit.expires_at else excluded.expires_at end`,
      })
    )
    .returning([
      'request_count',
      sql<number>`ceil(extract(epoch from expires_at - now()))::integer`.as('retryAfterSeconds'),
    ])
);

/** Counts one request by `subject`, and throws `rate_limited` if that exceeds `limit`. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const [counter] = await incrementCounter(database, { ...limit, subjectHash: hashText(subject) });
  if (counter && counter.request_count > limit.maxCount) {
    const { retryAfterSeconds } = counter;
    const message = `Too many requests (${limit.name}). Retry in ${retryAfterSeconds} seconds.`;
    throw new ApiError('rate_limited', message, { retryAfterSeconds });
  }
}

/** Reverses one `consumeRateLimit`, for limits that count only failures. */
export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string
): Promise<void> {
  await database
    .updateTable('rate_limit')
    .set({ request_count: sql`greatest(request_count - 1, 0)` })
    .where('subject_hash', '=', hashText(subject))
    .where('name', '=', limit.name)
    .execute();
}

/** One IPv6 subscriber controls a whole /64, so that prefix is the subject. */
export function getIpSubject(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
