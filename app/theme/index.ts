export { createStylesHook } from './createStylesHook';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { ColorScheme } from './themes';
export type { ColorName, TextVariant, Tone } from './tokens';
export {
  illustrationColors,
  radii,
  sizes,
  spacing,
  tileColors,
  typography,
} from './tokens';
