import type { Generated } from 'kysely';

export interface PasskeyTables {
  passkey: {
    id: Generated<string>;
    credential_id: string;
    account_id: string;
    public_key: Buffer;
    counter: number;
    created_at: Generated<string>;
    last_used_at: string | null;
  };
  /** `account_id` is set for a registration and null for a sign-in. */
  passkey_challenge: { challenge_hash: Buffer; account_id: string | null; expires_at: string };
}
