import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { radii, spacing, type Tone, useTheme } from '@app/theme';

interface Props {
  message: string;
  tone: Tone;
  icon: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone, icon, action }: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  const style = [
    styles.banner,
    { backgroundColor: colors[`${tone}Container`] },
  ];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="callout" color={tone}>
          {message}
        </Text>
        {action && (
          <Text variant="calloutStrong" color={tone} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ? (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.medium,
  },
  texts: { flex: 1, gap: spacing.xs },
  action: { textDecorationLine: 'underline' },
});
