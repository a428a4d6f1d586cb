import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { LocalDate } from '@/lib/dates/local-date';
import { computeStreak, MONTHLY_GRACE_DAYS } from '@/lib/streak/streak';
import { SPACING } from '@/theme/tokens';
import { WeekGrid } from './WeekGrid';

export function StreakCard({ today }: { today: LocalDate }) {
  const { t } = useTranslation();
  const history = useStore(useRuntime().readingLog.store);
  const { weekCount, readDayCount, pace, week, graceDaysLeft, wasReset } = computeStreak(
    history,
    today
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <Row spread wrap gap="sm">
        <Text variant="heading" role="heading">
          {weekCount > 0 ? t('streak.weeks', { count: weekCount }) : t('streak.thisWeek')}
        </Text>
        <Text variant="caption" color="muted">
          {t(readDayCount > pace ? 'streak.progressBeyond' : 'streak.progress', {
            read: readDayCount,
            pace,
          })}
        </Text>
      </Row>
      {wasReset && (
        <Text variant="caption" color="muted">
          {t('streak.reset')}
        </Text>
      )}
      <WeekGrid week={week} today={today} />
      <Divider />
      <Row spread wrap style={styles.footer}>
        <Text variant="caption">{t('streak.graceLeft', { count: graceDaysLeft })}</Text>
        <TextButton label={t('streak.graceTitle')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('streak.graceTitle')} onClose={() => setIsSheetOpen(false)}>
          <Text>{t('streak.graceExplained', { pace, graceDays: MONTHLY_GRACE_DAYS })}</Text>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
