import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type ColorName, sizes, spacing } from '@app/theme';

type ControlProps = Pick<
  ComponentProps<typeof Touchable>,
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-label'
  | 'disabled'
  | 'role'
  | 'testID'
>;

interface Props extends ControlProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  style,
  ...controlProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text variant={subtitle ? 'bodyStrong' : 'body'} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...controlProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} testID={controlProps.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
});
