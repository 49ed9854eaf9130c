import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.3;

/** Whether text is scaled so far that a row must stack its parts instead of placing them side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
