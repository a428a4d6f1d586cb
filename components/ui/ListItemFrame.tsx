import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';

/** Gives an item of a virtualized list the margins that `ScrollBody` gives its children. */
export function ListItemFrame({ children }: { children: ReactNode }) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
