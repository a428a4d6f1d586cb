import { createStore } from 'zustand/vanilla';
import type { Post } from '@/lib/community/posts';

interface PostEdit<Item> {
  added?: Item;
  changes?: Partial<Item>;
  isRemoved?: boolean;
}

export type PostEdits<Item> = ReadonlyMap<string, PostEdit<Item>>;
export type PostOverlay<Item extends Post> = ReturnType<typeof createPostOverlay<Item>>;

/**
 * Holds live changes apart from the fetched pages. Written into the query cache, a change would be
 * overwritten by any response that was in flight at the time.
 */
export function createPostOverlay<Item extends Post>() {
  const store = createStore<{ edits: PostEdits<Item> }>(() => ({ edits: new Map() }));

  function setEdit(id: string, edit: PostEdit<Item>): void {
    store.setState(({ edits }) => ({ edits: new Map(edits).set(id, edit) }));
  }

  return {
    store,
    addPost: (post: Item) => setEdit(post.id, { added: post }),
    removePost: (id: string) => setEdit(id, { isRemoved: true }),

    changePost(id: string, changes: Partial<Item>): void {
      const edit = store.getState().edits.get(id);
      setEdit(id, { ...edit, changes: { ...edit?.changes, ...changes } });
    },

    /** Drops the edits that a complete refetch, started after `supersededEdits`, now includes. */
    discardEdits(supersededEdits: PostEdits<Item>): void {
      store.setState(({ edits }) => ({
        edits: new Map([...edits].filter(([id, edit]) => supersededEdits.get(id) !== edit)),
      }));
    },
  };
}

/** Returns each post once, newest first. */
export function applyPostEdits<Item extends Post>(
  posts: readonly Item[],
  edits: PostEdits<Item>
): Item[] {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  for (const [id, { added, changes, isRemoved }] of edits) {
    const post = added ?? postsById.get(id);
    if (isRemoved) postsById.delete(id);
    else if (post) postsById.set(id, { ...post, ...changes });
  }
  return [...postsById.values()].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}
