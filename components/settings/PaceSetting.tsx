import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useToday } from '@/hooks/streak/use-today';
import { getMonday } from '@/lib/dates/local-date';
import { DEFAULT_PACE, getWeekPace } from '@/lib/streak/pace';
import { PaceControl } from './PaceControl';

export function PaceSetting() {
  const { t } = useTranslation();
  const { readingLog } = useRuntime();
  const paceChanges = useStore(readingLog.store, (state) => state.paceChanges);
  const chosenPace = paceChanges.at(-1)?.pace ?? DEFAULT_PACE;
  const weekPace = getWeekPace(paceChanges, getMonday(useToday()));
  return (
    <>
      <PaceControl pace={chosenPace} onChange={readingLog.changePace} />
      {chosenPace > weekPace && (
        <Text variant="caption" color="muted">
          {t('settings.paceFromMonday', { pace: weekPace })}
        </Text>
      )}
    </>
  );
}
