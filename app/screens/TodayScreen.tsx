import { useTranslation } from 'react-i18next';
import { ScriptureCard } from '@/components/scripture/ScriptureCard';
import { StreakCard } from '@/components/today/StreakCard';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollBody, TabScreen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useVerse } from '@/hooks/bible/use-verse';
import { useToday } from '@/hooks/streak/use-today';
import { selectDailyRef } from '@/lib/daily/daily-verse';

export function TodayScreen() {
  const { t } = useTranslation();
  const { reading } = useRuntime();
  const today = useToday();
  const query = useVerse(selectDailyRef(today));
  const verse = query.data;
  return (
    <TabScreen title={t('today.title')}>
      <ScrollBody>
        {verse ? (
          <ScriptureCard
            title={t('today.dailyVerse')}
            verse={verse}
            onPress={() => reading.jumpToVerse(verse, 'daily')}
          />
        ) : (
          <LoadingState query={query} />
        )}
        <StreakCard today={today} />
      </ScrollBody>
    </TabScreen>
  );
}
