import { Dimensions } from 'react-native';

/** Gives the test a phone's window. React Native's preset defaults to a font scale of 2. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}
