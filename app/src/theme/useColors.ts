import { useColorScheme } from 'react-native';

import { type Colors, palettes, type ThemeName } from './colors';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}
