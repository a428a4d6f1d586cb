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
  return database
    .with('inherited_ban', (query) =>
      query.deleteFrom('banned_email').where('email_hash', '=', hashText(email)).returningAll()
    )
    .insertInto('account')
    .values(({ exists, selectFrom }) => ({
      email,
      banned: exists(selectFrom('inherited_ban').selectAll()).$castTo<boolean>(),
    }))
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet(({ or, ref }) => ({
        banned: or([ref('account.banned'), ref('excluded.banned')]).$castTo<boolean>(),
      }))
    )
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}
