import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radii, spacing, useTheme } from '@app/theme';

interface Props {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.md,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radii.small,
        backgroundColor: colors.separator,
      }}
    />
  );
}
