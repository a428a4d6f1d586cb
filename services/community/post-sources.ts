import type { Verse } from '@/lib/bible/verse';
import { PRAYERS_TOPIC } from '@/lib/community/events';
import type { Post, PostType, Prayer, Voice } from '@/lib/community/posts';
import type { ApiClient } from '@/services/api/api-client';
import {
  createPrayer,
  createVoice,
  deletePrayer,
  deleteVoice,
  listPrayers,
  listVoices,
} from '@/services/api/generated';
import type { Page } from '@/services/api/page';
import type { Draft } from '@/services/storage/schema';

/** All that differs between a verse's Voices and the prayer wall. */
export interface PostSource<Item extends Post> {
  type: PostType;
  /** Identifies the source's draft. */
  draftKey: string;
  topics: readonly string[];
  listPosts(client: ApiClient, cursor: string | undefined): Promise<{ data: Page<Item> }>;
  createPost(client: ApiClient, draft: Draft): Promise<{ data: Item }>;
  deletePost(client: ApiClient, id: string): Promise<unknown>;
  /** Completes a post that the server has not confirmed yet. */
  createPendingPost(post: Post): Item;
}

export function createVoiceSource({ ref, refs }: Verse): PostSource<Voice> {
  return {
    type: 'voice',
    draftKey: ref,
    topics: refs,
    listPosts: (client, cursor) => listVoices({ client, query: { ref: refs.join(','), cursor } }),
    createPost: (client, { id, body }) => createVoice({ client, body: { id, ref, body } }),
    deletePost: (client, id) => deleteVoice({ client, path: { id } }),
    createPendingPost: (post) => ({ ...post, ref }),
  };
}

export const PRAYER_SOURCE: PostSource<Prayer> = {
  type: 'prayer',
  draftKey: PRAYERS_TOPIC,
  topics: [PRAYERS_TOPIC],
  listPosts: (client, cursor) => listPrayers({ client, query: { cursor } }),
  createPost: (client, draft) => createPrayer({ client, body: draft }),
  deletePost: (client, id) => deletePrayer({ client, path: { id } }),
  createPendingPost: (post) => ({ ...post, isAnswered: false, prayedCount: 0, hasPrayed: false }),
};
