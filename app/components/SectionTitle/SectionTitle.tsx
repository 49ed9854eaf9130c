import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { sizes, spacing } from '@app/theme';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="sectionTitle"
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
