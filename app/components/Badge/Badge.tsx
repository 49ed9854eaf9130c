import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { radii, sizes, spacing, type Tone, useTheme } from '@app/theme';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {icon && <Icon name={icon} color={tone} size={sizes.smallIcon} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
