export interface RateLimitTables {
  rate_limit: { subject_hash: Buffer; name: string; request_count: number; expires_at: string };
}
