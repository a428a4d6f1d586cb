import type { Database } from './database';
import { NOW } from './time';

const EXPIRING_TABLES = ['session', 'sign_in_code', 'passkey_challenge', 'rate_limit'] as const;

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expires_at', '<', NOW).execute();
  }
}
