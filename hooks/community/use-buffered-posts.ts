import { useState } from 'react';
import type { Post } from '@/lib/community/posts';

/** Holds back other people's new posts until asked, so that they never move what is being read. */
export function useBufferedPosts<Item extends Post>(posts: readonly Item[]) {
  const [cutoff, setCutoff] = useState<string>();
  const newestTime = posts[0]?.createdAt;
  const visiblePosts = posts.filter(
    ({ isMine, createdAt }) => isMine || (cutoff !== undefined && createdAt <= cutoff)
  );
  // With nothing on screen, there is nothing to hold still.
  if (newestTime !== undefined && (cutoff === undefined || visiblePosts.length === 0))
    setCutoff(newestTime);

  return {
    visiblePosts,
    bufferedCount: posts.length - visiblePosts.length,
    flushBufferedPosts: () => setCutoff(undefined),
  };
}
