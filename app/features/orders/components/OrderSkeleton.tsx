import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@app/components/Card';
import { Skeleton, SkeletonBlock } from '@app/components/Skeleton';
import { sizes, spacing } from '@app/theme';

export function OrderSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.stack}>
      <Card style={styles.stack}>
        <SkeletonBlock width="55%" height={spacing.xl} />
        <SkeletonBlock width="35%" height={sizes.largeTile} />
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="60%" />
      </Card>
      <Card style={styles.stack}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={sizes.row} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.lg } });
