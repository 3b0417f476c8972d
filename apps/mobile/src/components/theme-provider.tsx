import {
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { fontFamilies, useTheme, type Theme } from '../shared/theme';

function buildPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    // Importing MD3DarkTheme would bundle all of Paper, and the tokens replace its colours anyway.
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, ...colors, error: colors.red.text },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  };
}

function buildNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.red.text,
    },
    // Each weight is its own font family, so a bold fontWeight would embolden it twice.
    fonts: {
      regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

/** Maps the design tokens to the themes of react-native-paper and expo-router. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
