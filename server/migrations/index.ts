import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as commentary from './002-commentary';
import * as community from './003-community';

/** Applied in the order of their names, which the database records. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-commentary': commentary,
  '003-community': community,
};
