import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { PagedQuery } from '@/hooks/community/use-paged-query';

interface PagedListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  /** Defaults to the query's items. */
  items?: readonly Item[];
  header?: ReactElement;
  emptyState: ReactElement;
  offlineTitle?: string;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Defaults to refetching the query. */
  onRefresh?(): Promise<unknown>;
}

/** A server list with its loading, empty and error states, pull-to-refresh and paging. */
export function PagedList<Item>({
  ref,
  query,
  items,
  header,
  emptyState,
  offlineTitle,
  getKey,
  renderItem,
  onRefresh,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await (onRefresh ?? query.refetch)();
    setIsRefreshing(false);
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Skeleton />;
    if (!query.isFetchNextPageError) return null;
    return <Button variant="plain" label={t('common.loadMore')} onPress={query.loadMore} />;
  }

  return (
    <FlashList
      ref={ref}
      data={items ?? query.items ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.items ? emptyState : <LoadingState query={query} offlineTitle={offlineTitle} />
      }
      ListFooterComponent={renderFooter()}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
