import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { SavedRow } from '@/components/saved/SavedRow';
import { ScrollBody, TabScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useUndoableRemoval } from '@/hooks/saved/use-undoable-removal';

export function SavedScreen() {
  const { t } = useTranslation();
  const byRef = useStore(useRuntime().savedVerses.store, (state) => state.byRef);
  const removeVerse = useUndoableRemoval();
  const newestFirst = [...byRef.values()].sort((left, right) => right.createdAt - left.createdAt);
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
