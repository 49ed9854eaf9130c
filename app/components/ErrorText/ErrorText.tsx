import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { sizes, spacing } from '@app/theme';

interface Props {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function ErrorText({ message, style }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[styles.row, style]}>
      <View style={styles.icon}>
        <Icon name="alert-circle" color="error" size={sizes.smallIcon} />
      </View>
      <Text role="alert" variant="callout" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: spacing.xxs },
  message: { flexShrink: 1 },
});
