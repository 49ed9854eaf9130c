import {
  DefaultTheme as defaultNavigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.successContainer,
      onPrimaryContainer: colors.success,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.successContainer,
      onSecondaryContainer: colors.success,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.separator,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.successContainer,
      outline: colors.secondaryText,
      outlineVariant: colors.separator,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
    },
  };
}

function createTheme(colorScheme: ColorScheme, colors: Colors): Theme {
  const isDark = colorScheme === 'dark';
  return {
    colorScheme,
    colors,
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigation: {
      dark: isDark,
      fonts: defaultNavigationTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.error,
      },
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
