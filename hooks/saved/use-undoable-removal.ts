import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { SavedVerse } from '@/services/saved/saved-verses';
import { showToast, toastStore } from '@/services/toast/toasts';

/** Returns a function that removes a verse. Undo restores all those removed while its toast shows. */
export function useUndoableRemoval(): (saved: SavedVerse) => void {
  const { t } = useTranslation();
  const { savedVerses } = useRuntime();
  const undoableVerses = useRef<SavedVerse[]>([]);

  return (saved) => {
    const removedVerses = toastStore.getState().toast?.action
      ? [...undoableVerses.current, saved]
      : [saved];
    undoableVerses.current = removedVerses;
    savedVerses.removeVerse(saved.ref);
    showToast(t('saved.removed', { count: removedVerses.length }), {
      label: t('common.undo'),
      onPress: () => removedVerses.forEach(savedVerses.addVerse),
    });
  };
}
