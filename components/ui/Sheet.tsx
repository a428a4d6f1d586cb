import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, DURATIONS_MS, SPACING } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. The owner then unmounts it. */
  onClose(): void;
  children: ReactNode;
}

const ANIMATION = { duration: DURATIONS_MS.normal };
const CloseSheetContext = createContext(() => {});

/** Returns a function that slides the enclosing sheet away. */
export function useCloseSheet(): () => void {
  return use(CloseSheetContext);
}

/** A bottom sheet that opens when mounted. `Modal` gives it Android's back button and focus. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const notifyClosed = useEffectEvent(onClose);

  // The library skips its `onClose` if a resize interrupts it, which would leave the modal up.
  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => notifyClosed(), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  function closeSheet(): void {
    setIsClosing(true);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView onAccessibilityEscape={closeSheet}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.xxl}
          animationConfigs={ANIMATION}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onAnimate={(_fromIndex, toIndex) => toIndex === -1 && closeSheet()}
          onClose={closeSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                isClosing && styles.closing,
                { paddingBottom: insets.bottom + SPACING.xl },
              ]}
            >
              <Row spread>
                <Text variant="title" role="heading">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('common.close')}
                  onPress={closeSheet}
                  style={styles.closeButton}
                />
              </Row>
              <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  closing: { pointerEvents: 'none' },
  closeButton: { marginRight: -SPACING.sm },
});
