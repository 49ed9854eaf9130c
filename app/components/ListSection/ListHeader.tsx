import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

export function ListHeader({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="captionStrong"
      color="secondaryText"
      style={styles.header}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    textTransform: 'uppercase',
  },
});
