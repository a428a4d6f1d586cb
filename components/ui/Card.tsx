import { View, type ViewProps } from 'react-native';
import { defineStyles } from '@/contexts/ThemeContext';
import { RADII, SPACING } from '@/theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
