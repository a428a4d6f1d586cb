import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { formatDate } from '@/services/language/format';
import { showToast } from '@/services/toast/toasts';
import { CONTENT_COLUMN, RADII, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { SleepTimerSheet } from './SleepTimerSheet';

export function ListenBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listen } = useRuntime();
  const { status, sleepDeadline, isVoiceMissing } = useStore(listen.store);
  const [sleepTimer] = useDeviceState('sleepTimer');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useEffect(() => {
    if (isVoiceMissing) showToast(t('listen.voiceMissing'));
  }, [isVoiceMissing, t]);

  function describeSleepTimer(): string {
    if (sleepDeadline) return t('listen.stopsAt', { time: formatDate(sleepDeadline, 'time') });
    return t('listen.timerValue', { value: t(`listen.timers.${sleepTimer}`) });
  }

  const isPlaying = status === 'playing';
  return (
    <View style={styles.container}>
      {status !== 'stopped' && (
        <Row gap="md" style={styles.bar}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            color="onAccent"
            label={t(isPlaying ? 'listen.pause' : 'listen.play')}
            onPress={() => (isPlaying ? listen.pause() : listen.play())}
            style={styles.playButton}
          />
          <Column fill>
            <Text variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t(isPlaying ? 'listen.playing' : 'listen.paused')}
            </Text>
            <Text variant="small" color="muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {describeSleepTimer()}
            </Text>
          </Column>
          <IconButton
            icon={sleepTimer === 'off' ? 'moon-outline' : 'moon'}
            color="accent"
            label={t('listen.sleepTimer')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      {isSheetOpen && <SleepTimerSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  bar: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  playButton: { borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
