import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { spacing } from '@app/theme';

const BUTTON_MIN_WIDTH = 220;

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the free space of a screen with what happened and what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="headline" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  texts: { gap: spacing.sm },
  button: { minWidth: BUTTON_MIN_WIDTH },
});
