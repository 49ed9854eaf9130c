import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

interface Props {
  icon: IconName;
  text: string;
}

export function IconLine({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} />
      <Text variant="callout" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
