import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

interface Props {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to a check mark while selected. */
  icon?: IconName;
}

export function Chip({
  label,
  role,
  isSelected,
  onPress,
  icon = isSelected ? 'check' : undefined,
}: Props): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? 'success' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={color} size={sizes.smallIcon} />}
      <Text
        variant={isSelected ? 'calloutStrong' : 'callout'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.small,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.successContainer,
  },
  label: { flexShrink: 1 },
}));
