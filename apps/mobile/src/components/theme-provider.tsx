import {
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { fontFamilies, useTheme, type Theme } from '../shared/theme';

function buildPaperTheme({ colors, isDark }: Theme, isMotionReduced: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors, error: colors.red.text },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    animation: { scale: isMotionReduced ? 0 : 1 },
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
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => buildPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );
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
