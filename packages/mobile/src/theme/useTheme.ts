import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { THEMES, type Theme, type ThemeColors } from './colors';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's styles. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors, theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: buildStyles(THEMES.dark.colors, THEMES.dark),
    light: buildStyles(THEMES.light.colors, THEMES.light),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
