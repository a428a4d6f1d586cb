import type { VerseLocation } from '@/lib/bible/verse';
import type { Database } from '@/server/database/database';
import { addSecondsToNow } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';

interface SyncedPosition extends VerseLocation {
  updatedAt: string;
}

const POSITION_COLUMNS = [
  'translation_id as translationId',
  'book',
  'chapter',
  'verse',
  'updated_at as updatedAt',
] as const;

// Keeps the timestamp of an absurdly old reading within the range that JSON dates can express.
const MAX_AGE_MS = 50 * 365 * 24 * 60 * 60 * 1000;

export function findPosition(
  database: Database,
  accountId: string
): Promise<SyncedPosition | undefined> {
  return database
    .selectFrom('reading_position')
    .select(POSITION_COLUMNS)
    .where('account_id', '=', accountId)
    .executeTakeFirst();
}

/** Stores `location`, read `ageMs` ago, unless a newer position is stored. Returns the winner. */
export async function saveNewestPosition(
  database: Database,
  accountId: string,
  { translationId, book, chapter, verse }: VerseLocation,
  ageMs: number
): Promise<SyncedPosition> {
  const updatedAt = addSecondsToNow(-Math.min(ageMs, MAX_AGE_MS) / 1000);
  const values = { translation_id: translationId, book, chapter, verse, updated_at: updatedAt };
  const saved = await database
    .insertInto('reading_position')
    .values({ account_id: accountId, ...values })
    .onConflict((conflict) =>
      conflict
        .column('account_id')
        .doUpdateSet(values)
        .whereRef('excluded.updated_at', '>', 'reading_position.updated_at')
    )
    .returning(POSITION_COLUMNS)
    .executeTakeFirst();
  const winner = saved ?? (await findPosition(database, accountId));
  if (!winner) throw new ApiError('not_found', 'The account was deleted during the request.');
  return winner;
}
