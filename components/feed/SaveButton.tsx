import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';
import { pickLocation } from '@/lib/bible/verse';
import { playTapHaptic } from '@/services/device/haptics';

export function SaveButton() {
  const { t } = useTranslation();
  const { reading, savedVerses } = useRuntime();
  const refs = useReading((state) => state.verse.refs);
  const isSaved = useStore(savedVerses.store, ({ byRef }) => refs.some((ref) => byRef.has(ref)));

  function toggleSaved(): void {
    const { verse } = reading.store.getState();
    playTapHaptic();
    if (isSaved) verse.refs.forEach(savedVerses.removeVerse);
    else savedVerses.addVerse({ ...pickLocation(verse), ref: verse.ref, createdAt: Date.now() });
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
