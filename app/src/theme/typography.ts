import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Onest_400Regular, Onest_600SemiBold, Onest_700Bold };

// One family per weight: Android falls back to the system font if `fontWeight` is set as well.
export const fontFamily = {
  regular: 'Onest_400Regular',
  semiBold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.76 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.56 },
  section: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  price: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamily.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
