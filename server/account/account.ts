import { z } from 'zod';
import { hashText } from '@/server/auth/hash';
import type { Database } from '@/server/database/database';

export const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().nullable(),
    role: z.enum(['user', 'moderator']),
    banned: z.boolean(),
    acceptedGuidelines: z.boolean(),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;

export const ACCOUNT_COLUMNS = [
  'account.id',
  'account.email',
  'account.display_name as displayName',
  'account.role',
  'account.banned',
  'account.accepted_guidelines as acceptedGuidelines',
] as const;

/** `email` must be normalized. A new account inherits the ban of a deleted one at that address. */
export function findOrCreateAccount(database: Database, email: string): Promise<Account> {
  return database.transaction().execute(async (transaction) => {
    // The upsert waits for a concurrent deletion, so the next statement sees its ban record.
    const account = await transaction
      .insertInto('account')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(ACCOUNT_COLUMNS)
      .executeTakeFirstOrThrow();
    const { numDeletedRows } = await transaction
      .deleteFrom('banned_email')
      .where('email_hash', '=', hashText(email))
      .executeTakeFirst();
    if (!numDeletedRows) return account;

    await transaction
      .updateTable('account')
      .set({ banned: true })
      .where('id', '=', account.id)
      .execute();
    return { ...account, banned: true };
  });
}
