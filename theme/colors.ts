const DAY_COLORS = {
  page: '#F6F0E4',
  surface: '#FFFBF3',
  line: '#E2D7C3',
  fieldLine: '#968670',
  text: '#2A211A',
  muted: '#6B5D4E',
  accent: '#85590F',
  onAccent: '#FFFBF3',
  /** The only red in the app. Errors and destructive actions do not use it. */
  wordsOfJesus: '#9C1C1C',
  flame: '#B4470B',
  commentaryCard: '#E6ECEC',
  commentaryLabel: '#2F5560',
  commentaryLine: '#C9D5D6',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof DAY_COLORS;
export type ColorName = keyof Colors;
export type ThemeName = 'day' | 'dark';

const DARK_COLORS: Colors = {
  page: '#1A1410',
  surface: '#261E18',
  line: '#3A2F25',
  fieldLine: '#7A6A58',
  text: '#F1E7D6',
  muted: '#B3A38E',
  accent: '#DDB06A',
  onAccent: '#1A1410',
  wordsOfJesus: '#FF8F80',
  flame: '#FFA24D',
  commentaryCard: '#1D2629',
  commentaryLabel: '#9CC6D1',
  commentaryLine: '#314044',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<ThemeName, Colors> = { day: DAY_COLORS, dark: DARK_COLORS };
