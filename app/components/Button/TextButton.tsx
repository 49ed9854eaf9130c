import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type ColorName, radii, spacing } from '@app/theme';

interface Props {
  label: string;
  /** Read instead of `label`, where several buttons share it. */
  'aria-label'?: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  'aria-label': ariaLabel,
  onPress,
  icon,
  color = 'primary',
  isDisabled = false,
  style,
}: Props): ReactElement {
  const foreground = isDisabled ? 'secondaryText' : color;
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});
