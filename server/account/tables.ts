import type { Generated } from 'kysely';

export interface AccountTables {
  account: {
    id: Generated<string>;
    email: string;
    display_name: string | null;
    role: Generated<'user' | 'moderator'>;
    banned: Generated<boolean>;
    accepted_guidelines: Generated<boolean>;
    created_at: Generated<string>;
  };
  /** The bans of deleted accounts. */
  banned_email: { email_hash: Buffer };
}
