import { DefaultTheme, type Theme } from '@react-navigation/native';

import { palettes, type ThemeName } from '../theme/colors';
import { useThemeName } from '../theme/useColors';

function buildNavigationTheme(themeName: ThemeName): Theme {
  const { accent, accentText, background, surface, text, border } = palettes[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { primary: accentText, notification: accent, card: surface, background, text, border },
  };
}

const navigationThemes = {
  light: buildNavigationTheme('light'),
  dark: buildNavigationTheme('dark'),
};

export function useNavigationTheme(): Theme {
  return navigationThemes[useThemeName()];
}
