import type { PostRow } from './locks';
import type { StoredPostStatus } from './tables';

/** Tells every instance to push the current state of a post to the subscribers of its topic. */
export interface PostChange {
  id: string;
  topic: string;
  /** `deleted` for a new post, which nobody could see before. */
  previousStatus: StoredPostStatus;
}

/** `post` is the row as it was before the change. */
export function createPostChange(post: Pick<PostRow, 'id' | 'topic' | 'status'>): PostChange {
  return { id: post.id, topic: post.topic, previousStatus: post.status };
}
