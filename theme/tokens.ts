export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;
export const RADII = { skeleton: 4, control: 8, card: 16, pill: 999 } as const;
export const DURATIONS_MS = { fast: 150, normal: 300, slow: 500 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  header: 56,
  icon: 24,
  smallIcon: 18,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
} as const;

/** Centres content and limits its width. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
} as const;
