import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '@/contexts/ThemeContext';
import { RADII, SPACING } from '@/theme/tokens';

// These replace the library's parts, which announce themselves as sliders and only in English.

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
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
}));
