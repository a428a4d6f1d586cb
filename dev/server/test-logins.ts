import type { Account } from '@/server/account/account';
import type { Database } from '@/server/database/database';
import { createMember } from './create-member';

const TEST_LOGINS = [
  { email: 'reader1@example.org', displayName: 'Reader One', role: 'user' },
  { email: 'reader2@example.org', displayName: 'Reader Two', role: 'user' },
  { email: 'moderator@example.org', displayName: 'Moderator', role: 'moderator' },
] as const;

export function seedTestLogins(database: Database): Promise<Account[]> {
  return Promise.all(TEST_LOGINS.map((login) => createMember(database, login)));
}
