import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { ThemePreference } from '@/lib/settings/preferences';
import { COLORS } from '@/theme/colors';

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'day';
  const themeName = preference === 'system' ? systemTheme : preference;
  // The root view shows behind the keyboard and between screens.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[themeName].page);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
