import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[fill && styles.fill, gap && { gap: SPACING[gap] }, style]} />;
}

interface RowProps extends LayoutProps {
  /** Pushes the children to both ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...props }: RowProps) {
  return (
    <Column {...props} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
