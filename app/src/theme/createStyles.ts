import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, palettes } from './colors';
import { useThemeName } from './useColors';

/** Builds one StyleSheet per theme, and returns a hook that selects the current one. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
