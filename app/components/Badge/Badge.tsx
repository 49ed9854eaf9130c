import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { radii, sizes, spacing, type Tone, useTheme } from '@app/theme';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** On a brand-colored card, the badge is white in both color schemes. */
  isOnBrand?: boolean;
}

export function Badge({ label, tone, icon, isOnBrand }: Props): ReactElement {
  const { colors } = useTheme();
  const color = isOnBrand ? 'brand' : tone;
  const backgroundColor =
    colors[isOnBrand ? 'onBrand' : (`${tone}Container` as const)];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={sizes.smallIcon} />}
      <Text variant="captionStrong" color={color}>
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
