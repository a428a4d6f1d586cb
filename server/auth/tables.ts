export interface AuthTables {
  session: { token_hash: Buffer; account_id: string; expires_at: string };
  sign_in_code: {
    email_hash: Buffer;
    salt: Buffer;
    code_hash: Buffer;
    attempt_count: number;
    expires_at: string;
  };
}
