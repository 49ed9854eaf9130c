import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, sizes, spacing } from '@app/theme';

export function Separator({
  hasIconTile,
}: {
  hasIconTile?: boolean;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, hasIconTile && styles.afterTile]} />;
}

const useStyles = createStylesHook(colors => ({
  line: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.lg,
    backgroundColor: colors.separator,
  },
  afterTile: { marginLeft: spacing.lg + sizes.smallTile + spacing.md },
}));
