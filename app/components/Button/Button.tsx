import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type ColorName, radii, sizes, spacing, useTheme } from '@app/theme';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'successContainer', foreground: 'success' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'separator', foreground: 'text' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const DISABLED_COLORS = {
  background: 'separator',
  foreground: 'secondaryText',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Unlike Paper's button, it wraps its label instead of truncating it. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
  label: { flexShrink: 1 },
});
