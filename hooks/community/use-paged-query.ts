import { useInfiniteQuery } from '@tanstack/react-query';
import type { Page } from '@/services/api/page';

/** A cursor-paged list from the server. It is fetched anew each time its screen opens. */
export function usePagedQuery<Item>(
  queryKey: readonly string[],
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>
) {
  const {
    data,
    error,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    refetch,
    fetchNextPage,
  } = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    // A list that has loaded is refreshed by its screen, so that nothing moves unasked.
    refetchOnReconnect: ({ state }) => !state.data,
    refetchOnWindowFocus: ({ state }) => !state.data,
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    error,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    refetch,
    fetchNextPage,
    async loadMore(): Promise<void> {
      if (!hasNextPage || isFetchingNextPage) return;
      // Cancelling a refetch in flight would leave the earlier pages stale.
      if (isFetching) await refetch({ cancelRefetch: false });
      await fetchNextPage({ cancelRefetch: false });
    },
  };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
