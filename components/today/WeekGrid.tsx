import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/contexts/ThemeContext';
import type { LocalDate } from '@/lib/dates/local-date';
import type { Streak } from '@/lib/streak/streak';
import { formatDate } from '@/services/language/format';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

export function WeekGrid({ week, today }: { week: Streak['week']; today: LocalDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row spread>
      {week.map(({ date, isRead }) => {
        const day = formatDate(date, 'weekday');
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={isRead ? t('streak.dayRead', { day }) : day}
            style={styles.day}
          >
            <Text variant="small" color="muted">
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <View style={[styles.circle, date === today && styles.today, isRead && styles.read]}>
              {isRead && <Icon name="checkmark" color="onAccent" size={SIZES.smallIcon} />}
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  day: { alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SPACING.xxxl,
    height: SPACING.xxxl,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  read: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
