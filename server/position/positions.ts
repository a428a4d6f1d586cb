import type { VerseLocation } from '@/lib/bible/verse';
import { type Bind, compileQuery } from '@/server/database/compiled-query';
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

const selectPosition = compileQuery((database, bind: Bind<{ accountId: string }>) =>
  database
    .selectFrom('reading_position')
    .select(POSITION_COLUMNS)
    .where('account_id', '=', bind('accountId'))
);

const upsertNewerPosition = compileQuery(
  (database, bind: Bind<VerseLocation & { accountId: string; offsetSeconds: number }>) =>
    database
      .insertInto('reading_position')
      .values({
        account_id: bind('accountId'),
        translation_id: bind('translationId'),
        book: bind('book'),
        chapter: bind('chapter'),
        verse: bind('verse'),
        updated_at: addSecondsToNow(bind('offsetSeconds')),
      })
      .onConflict((conflict) =>
        conflict
          .column('account_id')
          .doUpdateSet(({ ref }) => ({
            translation_id: ref('excluded.translation_id'),
            book: ref('excluded.book'),
            chapter: ref('excluded.chapter'),
            verse: ref('excluded.verse'),
            updated_at: ref('excluded.updated_at'),
          }))
          .whereRef('excluded.updated_at', '>', 'reading_position.updated_at')
      )
      .returning(POSITION_COLUMNS)
);

export async function findPosition(
  database: Database,
  accountId: string
): Promise<SyncedPosition | undefined> {
  const [position] = await selectPosition(database, { accountId });
  return position;
}

/** Stores `location`, read `ageMs` ago, unless a newer position is stored. Returns the winner. */
export async function saveNewestPosition(
  database: Database,
  accountId: string,
  location: VerseLocation,
  ageMs: number
): Promise<SyncedPosition> {
  const offsetSeconds = -Math.min(ageMs, MAX_AGE_MS) / 1000;
  const [saved] = await upsertNewerPosition(database, { accountId, offsetSeconds, ...location });
  const winner = saved ?? (await findPosition(database, accountId));
  if (!winner) throw new ApiError('not_found', 'The account was deleted during the request.');
  return winner;
}
