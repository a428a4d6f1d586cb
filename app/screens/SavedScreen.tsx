import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { SavedRow } from '@/components/saved/SavedRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollBody, TabScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useUndoableRemoval } from '@/hooks/saved/use-undoable-removal';

export function SavedScreen() {
  const { t } = useTranslation();
  const { savedVerses } = useRuntime();
  const { byRef, isLoaded } = useStore(savedVerses.store);
  // Runs only if the load at launch has failed or not finished.
  const query = useQuery({
    queryKey: ['saved'],
    queryFn: () => savedVerses.loadVerses().then(() => null),
    enabled: !isLoaded,
  });
  const removeVerse = useUndoableRemoval();
  const newestFirst = [...byRef.values()].sort((left, right) => right.createdAt - left.createdAt);
  if (!isLoaded)
    return (
      <TabScreen title={t('tabs.Saved')}>
        <LoadingState query={query} />
      </TabScreen>
    );

  return (
    <TabScreen title={t('tabs.Saved')}>
      {newestFirst.length === 0 ? (
        <ScrollBody>
          <StatusMessage
            icon="bookmark-outline"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          />
        </ScrollBody>
      ) : (
        <GestureHandlerRootView>
          <FlashList
            data={newestFirst}
            keyExtractor={(saved) => saved.ref}
            renderItem={({ item }) => <SavedRow saved={item} onRemove={removeVerse} />}
            // A newly saved verse must appear at the top, not above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </GestureHandlerRootView>
      )}
    </TabScreen>
  );
}
