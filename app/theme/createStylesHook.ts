import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { type Colors, darkColors, lightColors } from './tokens';

/** Builds a style sheet once per color scheme, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
