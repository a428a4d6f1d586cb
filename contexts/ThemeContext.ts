import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ThemeName } from '@/theme/colors';

export const ThemeContext = createContext<ThemeName>('day');

export function useColors(): Colors {
  return COLORS[use(ThemeContext)];
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {};
  function getSheet(themeName: ThemeName): Styles {
    sheets[themeName] ??= StyleSheet.create(buildStyles(COLORS[themeName]));
    return sheets[themeName];
  }
  return function useStyles() {
    return getSheet(use(ThemeContext));
  };
}
