// The two palettes. Selected means a `text` fill; `accent` means live, never an error.

export const LIGHT_COLORS = {
  background: '#FBFAF7',
  surface: '#EEECE6',
  surfaceRaised: '#E1DED6',
  surfaceActive: '#CBC8BF',
  divider: '#DFDCD4',
  border: '#B4B1A8',
  text: '#12110F',
  textSecondary: '#53514C',
  /** Has a contrast of 4.5 on `background` only. */
  textDisabled: '#74726B',
  /** As text, on `background` only. */
  accent: '#CF3210',
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  whiteKey: '#FFFFFF',
  blackKey: '#282826',
  heldKey: '#A9A7A0',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B0B0A',
  surface: '#1A1A18',
  surfaceRaised: '#282826',
  surfaceActive: '#3B3A37',
  divider: '#262624',
  border: '#4D4C48',
  text: '#F4F2EC',
  textSecondary: '#ACAAA3',
  textDisabled: '#7E7D77',
  accent: '#FF5533',
  onAccent: '#0B0B0A',
  whiteKey: '#E9E7E0',
};
