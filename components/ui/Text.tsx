import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** All text that is not scripture. */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.shrinkable,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // Lets text in a row wrap instead of overflowing.
  shrinkable: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
