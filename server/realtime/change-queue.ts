import type { PostChange } from '@/server/posts/post-change';

/**
 * Returns a function that enqueues a change. The changes of one topic are handled one at a time,
 * so an older state of a post never overtakes a newer one. `handleChange` reads the current state,
 * so equal changes that are still waiting collapse into one. It must not reject.
 */
export function createChangeQueue(handleChange: (change: PostChange) => Promise<void>) {
  const queuesByTopic = new Map<string, Map<string, PostChange>>();

  async function drainQueue(topic: string, queue: Map<string, PostChange>): Promise<void> {
    queuesByTopic.set(topic, queue);
    // A Map iterator also visits the entries that are added during the loop.
    for (const [key, change] of queue) {
      queue.delete(key);
      await handleChange(change);
    }
    queuesByTopic.delete(topic);
  }

  return function enqueueChange(change: PostChange): void {
    const key = `${change.id}:${change.previousStatus}`;
    const queue = queuesByTopic.get(change.topic);
    if (queue) queue.set(key, change);
    else void drainQueue(change.topic, new Map([[key, change]]));
  };
}
