import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '@app/theme';

/** A padded surface. For rows with separators, use `ListSection`. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
}));
