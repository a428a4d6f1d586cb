import { type Command, InvalidArgumentError } from 'commander';
import { isValidEmail, normalizeEmail } from '@/lib/auth/credentials';
import { findOrCreateAccount } from '@/server/account/account';
import { grantPlan } from '@/server/entitlement/entitlements';
import { runWithDatabase } from './run-with-database';

function parseEmail(input: string): string {
  const email = normalizeEmail(input);
  if (!isValidEmail(email)) throw new InvalidArgumentError('Expected an email address.');
  return email;
}

function parseDayCount(input: string): number {
  if (!/^\d{1,4}$/.test(input)) throw new InvalidArgumentError('Expected 0 to 9999.');
  return Number(input);
}

export function addAccountCommands(program: Command): void {
  program
    .command('grant-plan')
    .description('give an account a plan without a purchase')
    .argument('<email>', 'the account, which is created if needed', parseEmail)
    .option('--days <count>', 'length of the plan; 0 ends an earlier grant', parseDayCount, 365)
    .action((email: string, { days }: { days: number }) =>
      runWithDatabase(async (database) => {
        const account = await findOrCreateAccount(database, email);
        await grantPlan(database, account.id, days);
        console.log(`Granted ${email} a plan for ${days} days.`);
      })
    );

  program
    .command('make-moderator')
    .description('give an account the moderator role')
    .argument('<email>', 'the account, which is created if needed', parseEmail)
    .option('--revoke', 'remove the role instead')
    .action((email: string, { revoke }: { revoke?: boolean }) =>
      runWithDatabase(async (database) => {
        const role = revoke ? 'user' : 'moderator';
        const account = await findOrCreateAccount(database, email);
        await database.updateTable('account').set({ role }).where('id', '=', account.id).execute();
        console.log(`${email} now has the ${role} role.`);
      })
    );
}
