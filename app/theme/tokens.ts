import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F2F4F1',
  surface: '#FFFFFF',
  text: '#14201A',
  secondaryText: '#5B6660',
  separator: '#DFE4DF',
  primary: '#146C43',
  onPrimary: '#FFFFFF',
  success: '#146C43',
  successContainer: '#E0F1E6',
  warning: '#7A4B00',
  warningContainer: '#FDF0D5',
  info: '#1A5FB4',
  infoContainer: '#E3EDFB',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
  // The remaining colors are the same in both schemes.
  accent: '#F2C14E',
  brand: '#146C43',
  brandHighlight: '#23895A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D3EEDD',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0C100E',
  surface: '#1A201C',
  text: '#EDF2EE',
  secondaryText: '#9EABA3',
  separator: '#2C352F',
  primary: '#6FD69B',
  onPrimary: '#05301A',
  success: '#6FD69B',
  successContainer: '#183626',
  warning: '#F5C869',
  warningContainer: '#3A2D10',
  info: '#9CC3FF',
  infoContainer: '#172A45',
  error: '#FFB4AB',
  errorContainer: '#40201D',
};

/** A text color with a matching `${tone}Container` background. */
export type Tone = 'success' | 'warning' | 'info' | 'error';

/** Backgrounds of icon tiles, which carry a white glyph in both schemes. */
export const tileColors = {
  amber: '#B7791F',
  blue: '#2F6FDE',
  green: '#146C43',
  red: '#B3261E',
  slate: '#5C6B7A',
  teal: '#0E8A8A',
};

export const illustrationColors = {
  cardboard: '#C8905A',
  cardboardLabel: '#8F5F30',
  cardboardTape: '#EBD0A6',
  paper: '#FFFFFF',
  paperShade: '#BCD6C4',
  twine: '#C96A3B',
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { small: 10, medium: 14, large: 24, full: 999 };

export const sizes = {
  button: 52,
  row: 54,
  touchTarget: 48,
  smallTile: 34,
  largeTile: 44,
  smallIcon: 16,
  mediumIcon: 20,
  largeIcon: 24,
  illustration: 180,
  dialogWidth: 400,
};

// Line heights leave room for Devanagari vowel signs above and below the line.
export const typography = {
  amount: { fontSize: 34, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 30, lineHeight: 40, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  sectionTitle: { fontSize: 19, lineHeight: 27, fontWeight: '700' },
  button: { fontSize: 17, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '500' },
  callout: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  calloutStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 19, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
