import type { TextStyle } from 'react-native';

/**
 * Each weight is a family under its PostScript name, which iOS and Android both resolve. Setting
 * `fontWeight` as well would make Android synthesise a bold. The figures are tabular by default.
 */
export const fontFamilies = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;
