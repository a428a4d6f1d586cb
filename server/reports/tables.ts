import type { Generated, GeneratedAlways } from 'kysely';
import type { ReportReason, ReportTargetType } from '@/lib/community/posts';

export interface ReportTables {
  /** A reporter has one report for each post, and one open report for each commentary entry. */
  report: {
    id: GeneratedAlways<number>;
    reporter_id: string;
    target_type: ReportTargetType;
    target_id: string;
    /** Equals `target_id` when the target is a post. */
    post_id: GeneratedAlways<string | null>;
    /** Equals `target_id` when the target is a commentary entry. */
    study_entry_id: GeneratedAlways<string | null>;
    reason: ReportReason;
    note: string | null;
    state: Generated<'open' | 'actioned' | 'dismissed'>;
    created_at: Generated<string>;
  };
}
