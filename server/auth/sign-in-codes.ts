import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/lib/auth/credentials';
import type { Database } from '@/server/database/database';
import { addSecondsToNow, NOW } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';
import { hashText } from './hash';

const MAX_ATTEMPTS = 5;
const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** A fast hash of six digits could be reversed from a leaked table within the code's lifetime. */
export function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}

function createExpiredError(): ApiError {
  return new ApiError('code_expired', 'The code has expired or is used up. Request a new one.');
}

/** Replaces any earlier code for `email`, unless `sendCode` fails. */
export async function issueSignInCode(
  database: Database,
  email: string,
  sendCode: (code: string) => Promise<void>
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const values = {
    email_hash: hashText(email),
    salt,
    code_hash: await hashCode(code, salt),
    attempt_count: 0,
    expires_at: addSecondsToNow(SIGN_IN_CODE_LIFETIME_MINUTES * 60),
  };
  await sendCode(code);
  await database
    .insertInto('sign_in_code')
    .values(values)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(values))
    .execute();
}

/** Uses up the code issued to `email`, or throws `code_incorrect` or `code_expired`. */
export async function redeemSignInCode(
  database: Database,
  email: string,
  code: string
): Promise<void> {
  const emailHash = hashText(email);
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const issued = await database
    .updateTable('sign_in_code')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('email_hash', '=', emailHash)
    .where('expires_at', '>', NOW)
    .where('attempt_count', '<', MAX_ATTEMPTS)
    .returning(['salt', 'code_hash'])
    .executeTakeFirst();
  if (!issued) throw createExpiredError();
  if (!timingSafeEqual(await hashCode(code, issued.salt), issued.code_hash)) {
    throw new ApiError('code_incorrect', 'The code is incorrect.');
  }

  // Among parallel requests with the correct code, only one deletes the row.
  const { numDeletedRows } = await database
    .deleteFrom('sign_in_code')
    .where('email_hash', '=', emailHash)
    .where('salt', '=', issued.salt)
    .executeTakeFirst();
  if (!numDeletedRows) throw createExpiredError();
}
