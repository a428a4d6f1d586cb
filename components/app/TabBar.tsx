import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { defineStyles } from '@/contexts/ThemeContext';
import { CONTENT_COLUMN } from '@/theme/tokens';

// iOS has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'Read', icon: 'book' },
  { name: 'Today', icon: 'sunny' },
  { name: 'Prayer', icon: 'heart' },
  { name: 'Saved', icon: 'bookmark' },
  { name: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <BarButton
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              color={isSelected ? 'accent' : 'muted'}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'accent' : 'muted'}
              />
            </BarButton>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  tabs: CONTENT_COLUMN,
}));
