import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useIsTextLarge } from '@app/hooks/useIsTextLarge';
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
  /** Text at the end of the row. It moves below the titles when text is large. */
  value?: string | ReactElement;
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
  const isTextLarge = useIsTextLarge();
  const valueElement =
    typeof value === 'string' ? (
      <Text color="secondaryText" align={isTextLarge ? undefined : 'right'}>
        {value}
      </Text>
    ) : (
      value
    );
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
        {isTextLarge && value ? (
          <View style={styles.stackedValue}>{valueElement}</View>
        ) : null}
      </View>
      {!isTextLarge && value ? (
        <View style={styles.inlineValue}>{valueElement}</View>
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
  inlineValue: { maxWidth: '50%', alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start' },
});
