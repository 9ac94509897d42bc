import { StyleSheet, useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './tokens';

interface Theme {
  readonly colors: Palette;
  readonly isDark: boolean;
}

const lightTheme: Theme = { colors: lightPalette, isDark: false };
const darkTheme: Theme = { colors: darkPalette, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
