import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

interface Props {
  title: string;
  leading?: ReactNode;
}

/** The title of a `large` header. It renders nothing on iOS, where the navigation bar shows it. */
export function LargeTitle({ title, leading }: Props): ReactElement | null {
  if (Platform.OS === 'ios') {
    return null;
  }
  return (
    <View style={styles.row}>
      {leading}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
