import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface BarButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
  /** The icon. */
  children: ReactNode;
}

export function BarButton({ label, color = 'muted', children, ...props }: BarButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      {children}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
