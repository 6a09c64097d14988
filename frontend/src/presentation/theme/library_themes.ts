import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

export function createPaperTheme({ colors, fonts, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: fonts.regular }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.heading,
      secondary: colors.link,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.heading,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.tint,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.header,
      text: colors.onHeader,
      border: colors.header,
      notification: colors.danger,
    },
  };
}
