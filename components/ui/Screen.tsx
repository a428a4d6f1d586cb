import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { CONTENT_COLUMN, SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenFrameProps {
  /** The tab bar already keeps clear of the bottom inset. */
  hasTabBar?: boolean;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Keeps content clear of the system bars and the keyboard. */
export function ScreenFrame({ hasTabBar, isFullWidth, children }: ScreenFrameProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.paddingBottom}
      style={[styles.frame, { backgroundColor: useColors().page }]}
    >
      <View style={[styles.frame, !isFullWidth && styles.column, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, children }: Omit<ScreenProps, 'headerAction'>) {
  return (
    <ScreenFrame hasTabBar>
      <View style={styles.tabHeader}>
        <Text variant="display" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </ScreenFrame>
  );
}

export function StackScreen({ title, headerAction, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <Row style={styles.stackHeader}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Column fill>
          <Text variant="title" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </Text>
        </Column>
        {headerAction}
      </Row>
      {children}
    </ScreenFrame>
  );
}

export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: CONTENT_COLUMN,
  tabHeader: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  stackHeader: { minHeight: SIZES.header, paddingLeft: SPACING.sm, paddingRight: SPACING.xl },
  body: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.xl, paddingTop: SPACING.sm },
});
