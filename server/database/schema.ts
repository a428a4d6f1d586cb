import type { AccountTables } from '@/server/account/tables';
import type { AmenTables } from '@/server/amens/tables';
import type { AuthTables } from '@/server/auth/tables';
import type { BlockTables } from '@/server/blocks/tables';
import type { CountTables } from '@/server/counts/tables';
import type { EntitlementTables } from '@/server/entitlement/tables';
import type { ModerationTables } from '@/server/moderation/tables';
import type { PasskeyTables } from '@/server/passkeys/tables';
import type { PositionTables } from '@/server/position/tables';
import type { PostTables } from '@/server/posts/tables';
import type { RateLimitTables } from '@/server/rate-limit/tables';
import type { ReportTables } from '@/server/reports/tables';
import type { StudyTables } from '@/server/study/tables';

/** Timestamps and dates are read and written as ISO 8601 strings, and `bigint` as a number. */
export interface Tables
  extends AccountTables,
    AmenTables,
    AuthTables,
    BlockTables,
    CountTables,
    EntitlementTables,
    ModerationTables,
    PasskeyTables,
    PositionTables,
    PostTables,
    RateLimitTables,
    ReportTables,
    StudyTables {}
