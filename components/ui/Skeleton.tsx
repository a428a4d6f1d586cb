import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles } from '@/contexts/ThemeContext';
import { RADII, SPACING } from '@/theme/tokens';

const BAR_WIDTHS = ['35%', '100%', '94%', '60%'] as const;
const PULSE_DURATION_MS = 1500;

/** Text-shaped bars that stand in for content while it loads. */
export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {BAR_WIDTHS.map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { gap: SPACING.md, padding: SPACING.xl },
  bar: { height: SPACING.md, borderRadius: RADII.skeleton, backgroundColor: colors.line },
}));
