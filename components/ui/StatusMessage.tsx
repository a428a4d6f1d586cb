import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action to take next. */
  children?: ReactNode;
}

/** Stands where content would be, in an empty, offline or error state. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps) {
  return (
    <Column gap="md" style={styles.container}>
      <Icon name={icon} color="accent" size={40} />
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 420,
    padding: SPACING.xxl,
  },
});
