import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

/** A short tag. Inside a `Touchable` it is a chip. */
export function Pill({ label, color = 'muted', isFilled }: PillProps) {
  const colors = useColors();
  const outline = { borderColor: color === 'muted' ? colors.line : colors[color] };
  const fill = { borderColor: colors.accent, backgroundColor: colors.accent };
  return (
    <View style={[styles.pill, isFilled ? fill : outline]}>
      <Text
        variant="label"
        color={isFilled ? 'onAccent' : color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
