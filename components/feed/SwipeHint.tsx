import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useReading } from '@/hooks/bible/use-reading';
import { SPACING } from '@/theme/tokens';

// On a shorter screen the hint would make the verse scroll, and the first swipe would not page.
const MIN_WINDOW_HEIGHT = 640;

/** Shown on the Bible's first verse until the first swipe, during which it must not unmount. */
export function SwipeHint() {
  const { t } = useTranslation();
  const hasRead = useReading((state) => state.position.readAt !== null);
  const { height, fontScale } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT * fontScale) return null;
  return (
    <View aria-hidden style={[styles.hint, hasRead && styles.hidden]}>
      <Icon name="chevron-up" color="muted" />
      <Text variant="caption" color="muted" isCentered>
        {t('feed.swipeHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', paddingHorizontal: SPACING.xxl, paddingTop: SPACING.lg },
  hidden: { opacity: 0 },
});
