import { hashText } from '@/server/auth/hash';
import type { Database } from '@/server/database/database';
import { addSecondsToNow, NOW } from '@/server/database/time';

const CHALLENGE_LIFETIME_SECONDS = 5 * 60;

/** `accountId` is null for a sign-in challenge. */
export async function saveChallenge(
  database: Database,
  challenge: string,
  accountId: string | null
): Promise<void> {
  await database
    .insertInto('passkey_challenge')
    .values({
      challenge_hash: hashText(challenge),
      account_id: accountId,
      expires_at: addSecondsToNow(CHALLENGE_LIFETIME_SECONDS),
    })
    .execute();
}

/** Deletes `challenge` and returns whether it was still valid, so a response works only once. */
export async function redeemChallenge(
  database: Database,
  challenge: string,
  accountId: string | null
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passkey_challenge')
    .where('challenge_hash', '=', hashText(challenge))
    .where('account_id', 'is not distinct from', accountId)
    .where('expires_at', '>', NOW)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
