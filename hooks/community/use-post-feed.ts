import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useIsOnline, useIsScreenVisible } from '@/hooks/app/use-device-status';
import type { Prayer, Voice } from '@/lib/community/posts';
import { applyPostEdits, createPostOverlay } from '@/services/community/post-overlay';
import { openPostSocket } from '@/services/community/post-socket';
import type { PostSource } from '@/services/community/post-sources';
import { usePagedQuery } from './use-paged-query';

const MAX_EXTRA_PAGES = 5;

export type PostFeed<Item extends Voice | Prayer> = ReturnType<typeof usePostFeed<Item>>;

/** The posts of `source`, kept live while the calling screen is visible. */
export function usePostFeed<Item extends Voice | Prayer>(source: PostSource<Item>) {
  const { apiUrl } = useRuntime().device;
  const { client, credentials } = useAccountScope();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const [overlay] = useState(() => createPostOverlay<Item>());
  const edits = useStore(overlay.store, (state) => state.edits);
  const [isDisconnected, setIsDisconnected] = useState(false);
  const [itemsBeforeRefresh, setItemsBeforeRefresh] = useState<Item[]>();
  const { topics } = source;
  const query = usePagedQuery(['posts', ...topics], (cursor) => source.listPosts(client, cursor));

  /** New posts push the loaded ones onto later pages, so those are fetched too. */
  async function refetchLoadedRange(): Promise<boolean> {
    const oldestTime = query.items?.at(-1)?.createdAt;
    let result = await query.refetch();
    for (let pageCount = 0; pageCount < MAX_EXTRA_PAGES && result.isSuccess; pageCount += 1) {
      const lastPage = result.data.pages.at(-1);
      const lastTime = lastPage?.nextCursor && lastPage.items.at(-1)?.createdAt;
      if (!oldestTime || !lastTime || lastTime <= oldestTime) break;
      result = await query.fetchNextPage({ cancelRefetch: false });
    }
    return result.isSuccess;
  }

  async function refreshPosts(): Promise<void> {
    // A first fetch still in flight may have started too early to hold what was missed.
    if (!query.items && query.isFetching) await query.refetch();
    const supersededEdits = overlay.store.getState().edits;
    setItemsBeforeRefresh(query.items);
    if (await refetchLoadedRange()) overlay.discardEdits(supersededEdits);
    setItemsBeforeRefresh(undefined);
  }

  const handleSubscribed = useEffectEvent(() => {
    setIsDisconnected(false);
    void refreshPosts();
  });

  useEffect(() => {
    if (!credentials || !isVisible || !isOnline) return;
    return openPostSocket({
      apiUrl,
      credentials,
      topics,
      listeners: {
        // A topic carries posts of one type only.
        'post:added': (post) => overlay.addPost(post as Item),
        'post:changed': ({ id, changes }) => overlay.changePost(id, changes as Partial<Item>),
        'post:removed': ({ id }) => overlay.removePost(id),
      },
      onSubscribed: () => handleSubscribed(),
      onDisconnected: () => setIsDisconnected(true),
    });
  }, [apiUrl, credentials, isVisible, isOnline, topics, overlay]);

  return {
    source,
    query,
    overlay,
    refreshPosts,
    posts: query.items && applyPostEdits(itemsBeforeRefresh ?? query.items, edits),
    isLive: isOnline && !isDisconnected && !query.error,
  };
}
