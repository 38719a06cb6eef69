// One family per weight, because Android ignores fontWeight for loaded fonts.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  serif: 'SourceSerif4-SemiBold',
} as const;

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36 },
  amount: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 40 },
  headline: { fontFamily: FONTS.serif, fontSize: 38, lineHeight: 48 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The font scale limit of titles and of text in fixed bars, which would otherwise leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;
