import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Separator } from '@app/components/ListSection';
import { createStylesHook, radii } from '@app/theme';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  hasIconTile?: boolean;
  children: ReactNode;
}

/** Gives a row of a `ScreenList` the look of a row in a `ListSection`. */
export function GroupedRow({
  isFirst,
  isLast,
  hasIconTile,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator hasIconTile={hasIconTile} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
  last: {
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
  },
}));
