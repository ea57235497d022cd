import type { TextStyle } from 'react-native';

/** Each weight is its own family. Never set `fontWeight`: Android would synthesize it. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
} as const;

/** Above this scale, a row's columns no longer fit a 360-point screen. */
export const MAX_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  mono: { fontFamily: FONTS.mono, fontSize: 11, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  secondary: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  button: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  rowText: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23 },
  sheetTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  price: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
