/** Colors of what is drawn on top of a photo, which are the same in both themes. */
const photoColors = {
  photoControl: 'rgba(255, 255, 255, 0.94)',
  onPhotoControl: '#18150F',
  accentOnPhotoControl: '#925000',
  favorite: '#A61E30',
  photoScrim: 'rgba(24, 21, 15, 0.62)',
  onPhotoScrim: '#FFFFFF',
  photoBackdrop: '#000000',
};

const light = {
  background: '#F9F8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EEEA',
  text: '#18150F',
  textSecondary: '#4A4234',
  textMuted: '#6F6554',
  textInverse: '#FFFFFF',
  border: '#E6E2DC',
  borderStrong: '#948B7C',
  accent: '#F7A21B',
  onAccent: '#18150F',
  accentText: '#925000',
  accentSurface: '#FCEFD6',
  successText: '#1F6B4A',
  successSurface: '#E2F1E7',
  dangerText: '#A61E30',
  dangerSurface: '#FAE9EA',
  infoText: '#1F5A96',
  infoSurface: '#E4EEF9',
  sheet: '#F9F8F6',
  backdrop: 'rgba(24, 21, 15, 0.55)',
  shadow: 'rgba(24, 21, 15, 0.05)',
  switchThumb: '#FFFFFF',
  ...photoColors,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#12100C',
  surface: '#1D1A15',
  surfaceMuted: '#2A261F',
  text: '#F6F3EE',
  textSecondary: '#D3CCC0',
  textMuted: '#A79E8F',
  textInverse: '#18150F',
  border: '#332E26',
  borderStrong: '#786F61',
  accent: '#F7A21B',
  onAccent: '#18150F',
  accentText: '#FFBE5C',
  accentSurface: '#3A2A0E',
  successText: '#7FD3A5',
  successSurface: '#16301F',
  dangerText: '#FF9AA5',
  dangerSurface: '#3B171B',
  infoText: '#9CC6F5',
  infoSurface: '#15283C',
  sheet: '#1D1A15',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  switchThumb: '#FFFFFF',
  ...photoColors,
};

export const palettes = { light, dark };
export type ThemeName = keyof typeof palettes;

/** Pairs of a tinted background and a foreground that meets WCAG AA on it. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accentText' },
  success: { background: 'successSurface', foreground: 'successText' },
  danger: { background: 'dangerSurface', foreground: 'dangerText' },
  info: { background: 'infoSurface', foreground: 'infoText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
