import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Verse } from '@/lib/bible/verse';
import { playTapHaptic } from '@/services/device/haptics';

export function SaveButton({ verse }: { verse: Verse }) {
  const { t } = useTranslation();
  const { savedVerses } = useRuntime();
  const isSaved = useStore(savedVerses.store, ({ byRef }) =>
    verse.refs.some((ref) => byRef.has(ref))
  );

  function toggleSaved(): void {
    playTapHaptic();
    if (isSaved) verse.refs.forEach(savedVerses.removeVerse);
    else
      savedVerses.addVerse({
        ref: verse.ref,
        translationId: verse.translationId,
        createdAt: Date.now(),
      });
  }

  return (
    <BarButton
      label={t(isSaved ? 'feed.saved' : 'feed.save')}
      aria-label={t(isSaved ? 'feed.unsave' : 'feed.save')}
      onPress={toggleSaved}
    >
      <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} color={isSaved ? 'accent' : 'text'} />
    </BarButton>
  );
}
