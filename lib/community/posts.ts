import type { Ref } from '@/lib/bible/ref';

export const POST_PAGE_SIZE = 20;
/** The most refs in one list of Voices, and the most topics in one subscription. */
export const MAX_TOPICS = 20;
/** The most refs in one request for counts. */
export const MAX_COUNT_REFS = 100;

export const REPORT_REASONS = ['spam', 'abusive', 'false_teaching', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const POST_TYPES = ['voice', 'prayer'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const REPORT_TARGET_TYPES = [...POST_TYPES, 'study'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const POST_STATUSES = ['visible', 'under_review', 'hidden'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

/** A post as one viewer sees it. It never identifies its author's account. */
export interface Post {
  id: string;
  nameShown: string;
  body: string;
  /** ISO 8601. */
  createdAt: string;
  isMine: boolean;
  /** Only its author ever receives a post that is not `visible`. */
  status: PostStatus;
}

export interface Voice extends Post {
  ref: Ref;
}

export interface Prayer extends Post {
  isAnswered: boolean;
  prayedCount: number;
  hasPrayed: boolean;
}
