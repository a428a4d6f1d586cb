import { type Account, findOrCreateAccount } from '@/server/account/account';
import type { Database } from '@/server/database/database';
import { grantPlan } from '@/server/entitlement/entitlements';

type MemberOptions = Pick<Account, 'email'> & Partial<Omit<Account, 'id'>> & { hasPlan?: boolean };

/** Creates an account that may post, unless `options` withholds something. */
export async function createMember(database: Database, options: MemberOptions): Promise<Account> {
  const { hasPlan = true, ...overrides } = options;
  const account: Account = {
    ...(await findOrCreateAccount(database, options.email)),
    displayName: 'Reader',
    acceptedGuidelines: true,
    ...overrides,
  };
  await database
    .updateTable('account')
    .set({
      display_name: account.displayName,
      accepted_guidelines: account.acceptedGuidelines,
      role: account.role,
      banned: account.banned,
    })
    .where('id', '=', account.id)
    .execute();
  if (hasPlan) await grantPlan(database, account.id, 3650);
  return account;
}
