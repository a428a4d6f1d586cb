import type { ThemePreference } from '@/lib/settings/preferences';
import { COLORS, type ThemeName } from '@/theme/colors';

export type WidgetColors = Record<'page' | 'text' | 'muted' | 'accent', `#${string}`>;

/** The colours for each system appearance, which can change while the app is closed. */
export interface WidgetPalettes {
  light: WidgetColors;
  dark: WidgetColors;
}

function pickColors(themeName: ThemeName): WidgetColors {
  const { page, text, muted, accent } = COLORS[themeName];
  return { page, text, muted, accent } as WidgetColors;
}

export function selectPalettes(theme: ThemePreference): WidgetPalettes {
  return {
    light: pickColors(theme === 'system' ? 'day' : theme),
    dark: pickColors(theme === 'system' ? 'dark' : theme),
  };
}
