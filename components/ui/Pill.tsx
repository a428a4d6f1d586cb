import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  icon?: IconName;
}

/** A short tag. Inside a `Touchable` it is a chip. */
export function Pill({ label, color = 'muted', isFilled, icon }: PillProps) {
  const colors = useColors();
  const outline = { borderColor: color === 'muted' ? colors.line : colors[color] };
  const fill = { borderColor: colors.accent, backgroundColor: colors.accent };
  const contentColor = isFilled ? 'onAccent' : color;
  return (
    <View style={[styles.pill, isFilled ? fill : outline]}>
      {icon && <Icon name={icon} color={contentColor} size={SIZES.smallIcon} />}
      <Text variant="label" color={contentColor} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
