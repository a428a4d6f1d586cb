import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';
import { formatLocationLabel, type VerseLocation } from '@/lib/bible/verse';

function Choice({ remoteLocation }: { remoteLocation: VerseLocation }) {
  const { t } = useTranslation();
  const { choosePosition } = useRuntime().positionSync;
  const localLabel = useReading((state) => formatLocationLabel(state.position));
  return (
    <Sheet title={t('sync.choiceTitle')} onClose={() => choosePosition('remote')}>
      <Text color="muted">{t('sync.choiceMessage')}</Text>
      <Button
        label={t('sync.continueAt', { reference: formatLocationLabel(remoteLocation) })}
        onPress={() => choosePosition('remote')}
      />
      <Button
        variant="outlined"
        label={t('sync.stayAt', { reference: localLabel })}
        onPress={() => choosePosition('local')}
      />
    </Sheet>
  );
}

/** Asks once, after a sign-in, which position to keep. Dismissing it takes the account's. */
export function PositionChoiceSheet() {
  const conflict = useStore(useRuntime().positionSync.store, (state) => state.conflict);
  // A reader who signed in to post or report finishes that first.
  const isFocused = useIsFocused();
  if (!isFocused || !conflict) return null;
  return <Choice remoteLocation={conflict.location} />;
}
