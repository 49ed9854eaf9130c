import { useWindowDimensions } from 'react-native';

import { spacing } from '@app/theme';

const MIN_TILE_SIZE = 64;
// Camera and Gallery share a row.
const MIN_COLUMN_COUNT = 2;
export const TILE_GAP = spacing.sm;
// The screen's margins and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

/** The side of a photo tile, such that tiles fill a row and their labels fit at any font scale. */
export function useTileSize(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - HORIZONTAL_INSET + TILE_GAP;
  const columnCount = Math.max(
    Math.floor(rowWidth / (MIN_TILE_SIZE * fontScale + TILE_GAP)),
    MIN_COLUMN_COUNT,
  );
  return Math.floor(rowWidth / columnCount - TILE_GAP);
}
