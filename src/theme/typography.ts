import type { TextStyle } from 'react-native';

/** PostScript names. A weight is always chosen by family, since `fontWeight` differs by platform. */
export const fonts = {
  regular: 'Inter-Regular',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
  /** Inter has no ♯ or ♭. */
  accidental: 'DejaVuSans-Bold',
} as const;

export const textStyles = {
  headline: { fontFamily: fonts.black, fontSize: 29, lineHeight: 34, letterSpacing: -0.8 },
  figure: { fontFamily: fonts.black, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Large type is legible with less scaling, and axis labels must fit their chart. */
export const maxFontScales: Record<TextVariant, number> = {
  headline: 1.35,
  figure: 1.5,
  title: 2,
  body: 2,
  bodyStrong: 2,
  label: 2,
  detail: 2,
  overline: 2,
  axis: 1.2,
};

/** The limit for text in a control of fixed size, such as the header. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The octave digit's size relative to the note letter. */
export const OCTAVE_SCALE = 0.55;
