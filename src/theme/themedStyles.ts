import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Creates one style sheet per colour scheme, and a hook that returns the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
