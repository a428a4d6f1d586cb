export const TEXT_SIZES = ['S', 'M', 'L', 'XL'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const THEME_PREFERENCES = ['system', 'day', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** A numeric value is a duration in minutes. */
export const SLEEP_TIMERS = ['off', '15', '30', '45', '60', 'chapter'] as const;
export type SleepTimer = (typeof SLEEP_TIMERS)[number];
