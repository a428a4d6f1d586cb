import type { TextSize } from '@/lib/settings/preferences';

/** Literata is for scripture only. */
export const FONTS = {
  scripture: 'Literata_400Regular',
  scriptureItalic: 'Literata_400Regular_Italic',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const SCRIPTURE_FONT_SIZES: Record<TextSize, number> = { S: 21, M: 26, L: 32, XL: 39 };
/** Caps system text scaling of scripture. Above this, long words break across lines. */
export const MAX_SCRIPTURE_FONT_SIZE = 44;
export const SCRIPTURE_LEADING = 1.5;

/** Caps system text scaling in bars, whose items share one row. */
export const BAR_MAX_FONT_SCALE = 1.2;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.semibold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
