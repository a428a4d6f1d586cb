import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '@/contexts/ThemeContext';
import { CONTENT_COLUMN, DURATIONS_MS, RADII, SPACING } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. The owner then unmounts it. */
  onClose(): void;
  children: ReactNode;
}

const ANIMATION = { duration: DURATIONS_MS.normal };

/** Returns a function that slides the enclosing sheet away. */
export function useCloseSheet(): () => void {
  const { forceClose } = useBottomSheet();
  return () => forceClose();
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
      style={[props.style, useStyles().backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet that opens when mounted. `Modal` gives it Android's back button and focus. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.forceClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.xxl}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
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
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.line,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  closeButton: { marginRight: -SPACING.sm },
}));
