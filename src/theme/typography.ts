export const fonts = {
  heading: 'LeagueSpartan_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  serif: 'NotoSerif_400Regular',
  serifItalic: 'NotoSerif_400Regular_Italic',
  serifSemiBold: 'NotoSerif_600SemiBold',
} as const;

/** League Spartan lacks ₦ and several Nigerian letters, so its two variants suit fixed labels only. */
export const textVariants = {
  screenTitle: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 32 },
  groupTitle: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 22 },
  title: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  law: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 28 },
  lawHeading: { fontFamily: fonts.serifSemiBold, fontSize: 21, lineHeight: 29 },
  excerpt: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 23 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** The limit of the app's text size setting and the phone's font size, multiplied together. */
export const MAXIMUM_TEXT_SCALE = 2;

/** Headings are already large, and beyond these scales a long word no longer fits a narrow screen. */
export const MAXIMUM_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  groupTitle: 1.4,
  lawHeading: 1.4,
};
