import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme';

import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface Props {
  rowCount: number;
  /** The side of a square at the start of each row. */
  leadingSize?: number;
}

export function SkeletonList({ rowCount, leadingSize }: Props): ReactElement {
  return (
    <Skeleton>
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {leadingSize ? (
              <SkeletonBlock width={leadingSize} height={leadingSize} />
            ) : null}
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '70%'} />
              <SkeletonBlock width="35%" height={spacing.sm} />
            </View>
          </View>
        ))}
      </ListSection>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
