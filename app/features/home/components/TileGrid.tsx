import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@app/theme';

const MIN_COLUMN_WIDTH = 116;

/** Equal columns: 3 on most phones, and fewer on a narrow screen or with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  // Rounding down keeps floating-point error from wrapping the last column.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, { width: cellWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
