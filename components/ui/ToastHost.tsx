import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { defineStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { hideToast, type Toast, toastStore } from '@/services/toast/toasts';
import { SIZES, SPACING } from '@/theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MIN_DURATION_MS = 2000;
const ACTION_DURATION_MS = 6000;
const DURATION_PER_CHARACTER_MS = 70;
// Clears the tab bar and the feed's action bar.
const BOTTOM_OFFSET = 148;

function computeDurationMs({ message, action }: Toast): number {
  return Math.max(
    action ? ACTION_DURATION_MS : MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS
  );
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, computeDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row role="status" gap="lg" style={[styles.toast, !action && styles.nonInteractive]}>
        <Text variant="caption" color="page" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="page"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.text,
  },
  // The message wraps before the action does.
  message: { flexShrink: 100, paddingVertical: SPACING.md },
  nonInteractive: { pointerEvents: 'none' },
}));
