export interface TokenStore {
  /** May reject, as the iOS keychain does before the first unlock. That is not a sign-out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
