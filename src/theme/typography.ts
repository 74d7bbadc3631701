// Font families and text styles. A family is the PostScript name of its file in assets/fonts.
import type { TextStyle } from 'react-native';

export const FONTS = {
  serif: 'CMUSerif-Roman',
  serifBold: 'CMUSerif-Bold',
  serifItalic: 'CMUSerif-Italic',
  body: 'Spectral-Regular',
  mono: 'IBMPlexMono-Regular',
  monoMedium: 'IBMPlexMono-Medium',
  monoBold: 'IBMPlexMono-SemiBold',
} as const;

function defineStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function defineCapitals(fontFamily: string, fontSize: number, letterSpacing: number): TextStyle {
  return { ...defineStyle(fontFamily, fontSize, fontSize + 4), letterSpacing, textTransform: 'uppercase' };
}

export const TEXT_STYLES = {
  pageTitle: defineStyle(FONTS.serif, 38, 46),
  formTitle: defineStyle(FONTS.serif, 32, 39),
  title: defineStyle(FONTS.serif, 28, 34),
  action: defineStyle(FONTS.serif, 24, 30),
  name: defineStyle(FONTS.serif, 22, 28),
  smallName: defineStyle(FONTS.serif, 17, 22),
  italic: defineStyle(FONTS.serifItalic, 20, 26),
  body: defineStyle(FONTS.body, 16, 23),
  item: defineStyle(FONTS.body, 17, 24),
  note: defineStyle(FONTS.body, 14, 20),
  overline: defineCapitals(FONTS.monoMedium, 10, 1.6),
  label: defineCapitals(FONTS.mono, 10, 1),
  button: defineCapitals(FONTS.mono, 10, 0.3),
  choice: defineCapitals(FONTS.mono, 11, 0.8),
  scale: defineStyle(FONTS.mono, 10, 14),
  smallValue: defineStyle(FONTS.monoMedium, 12, 16),
  value: defineStyle(FONTS.monoMedium, 13, 18),
  largeValue: defineStyle(FONTS.monoMedium, 15, 20),
  readout: defineStyle(FONTS.mono, 22, 28),
  largeReadout: defineStyle(FONTS.mono, 56, 64),
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
