import { useInfiniteQuery } from '@tanstack/react-query';
import type { Page } from '@/services/community/post-sources';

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
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    error,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    refetch,
    loadMore(): void {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
