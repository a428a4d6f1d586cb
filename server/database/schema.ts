import type { AccountTables } from '@/server/account/tables';
import type { AuthTables } from '@/server/auth/tables';
import type { EntitlementTables } from '@/server/entitlement/tables';
import type { PasskeyTables } from '@/server/passkeys/tables';
import type { PositionTables } from '@/server/position/tables';
import type { RateLimitTables } from '@/server/rate-limit/tables';

/** Timestamps and dates are read and written as ISO 8601 strings, and `bigint` as a number. */
export interface Tables
  extends AccountTables,
    AuthTables,
    EntitlementTables,
    PasskeyTables,
    PositionTables,
    RateLimitTables {}
