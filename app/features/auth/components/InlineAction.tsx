import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

interface Props extends ComponentProps<typeof TextButton> {
  text: string;
}

/** A line of text that ends with a button. */
export function InlineAction({ text, ...buttonProps }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="secondaryText" style={styles.text}>
        {text}
      </Text>
      <TextButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    paddingLeft: spacing.xs,
  },
  text: { flexShrink: 1 },
});
