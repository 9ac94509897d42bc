import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { darkPalette, lightPalette, useTheme, type Palette } from '../../ui';

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  const { primary, background, surface, text, border, error } = palette;
  return {
    ...baseTheme,
    colors: { primary, background, text, border, card: surface, notification: error },
  };
}

const LIGHT_NAVIGATION_THEME = createNavigationTheme(DefaultTheme, lightPalette);
const DARK_NAVIGATION_THEME = createNavigationTheme(DarkTheme, darkPalette);

/** Applies the palette to the navigators, the status bar and the native root view. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
