import type { Generated, GeneratedAlways } from 'kysely';
import type { ModerationAction } from '@/lib/community/moderation';
import type { ReportTargetType } from '@/lib/community/posts';

export interface ModerationTables {
  /** A trigger inserts the row when `account.banned` becomes true. */
  ban: {
    id: Generated<string>;
    account_id: string;
    /** Null when the ban was inherited from a deleted account. */
    name_shown: string | null;
    created_at: Generated<string>;
  };
  /** The audit log. An account id becomes null when that account is deleted. */
  moderation_action: {
    id: GeneratedAlways<number>;
    moderator_id: string | null;
    action: ModerationAction | 'unban';
    target_type: ReportTargetType | 'ban';
    target_id: string;
    author_id: string | null;
    created_at: Generated<string>;
  };
}
