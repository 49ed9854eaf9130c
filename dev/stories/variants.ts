import { PHONE_SIZES } from '../preview/phoneSizes';

export const VARIANTS = {
  light: {
    viewport: PHONE_SIZES.regular,
    colorScheme: 'light',
    language: 'en',
  },
  dark: { viewport: PHONE_SIZES.regular, colorScheme: 'dark', language: 'en' },
  hindi: { viewport: PHONE_SIZES.small, colorScheme: 'light', language: 'hi' },
} as const;

export type VariantName = keyof typeof VARIANTS;

export const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];
