import { hashText } from '@/server/auth/hash';
import type { Database } from '@/server/database/database';

/** Foreign keys cascade to every row of the account. Only the hash of a banned address remains. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const account = await transaction
      .deleteFrom('account')
      .where('id', '=', accountId)
      .returning(['email', 'banned'])
      .executeTakeFirst();
    if (!account) return;

    const emailHash = hashText(account.email);
    await transaction.deleteFrom('sign_in_code').where('email_hash', '=', emailHash).execute();
    await transaction
      .deleteFrom('rate_limit')
      .where('subject_hash', 'in', [emailHash, hashText(accountId)])
      .execute();
    if (account.banned) {
      await transaction
        .insertInto('banned_email')
        .values({ email_hash: emailHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
}
