import type { Generated, GeneratedAlways } from 'kysely';
import type { PostStatus, PostType } from '@/lib/community/posts';

export type StoredPostStatus = PostStatus | 'deleted';

export interface PostTables {
  /** Voices and prayers. A deleted post keeps its row, so that a retry cannot recreate it. */
  post: {
    id: string;
    sequence_number: GeneratedAlways<number>;
    type: PostType;
    /** The ref of a Voice, or `PRAYERS_TOPIC`. */
    topic: string;
    /** Null, like `name_shown`, on a reported post of a deleted account. */
    author_id: string | null;
    name_shown: string | null;
    /** Empty once the post is deleted and has no open report. */
    body: string;
    status: Generated<StoredPostStatus>;
    is_answered: Generated<boolean>;
    /** Maintained by a trigger on `prayed`. */
    prayed_count: GeneratedAlways<number>;
    created_at: Generated<string>;
  };
  prayed: { post_id: string; account_id: string };
}
