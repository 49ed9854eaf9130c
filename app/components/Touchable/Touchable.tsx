import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { sizes } from '@app/theme';

interface Props extends Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'style'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, a button role and the minimum touch target. */
export function Touchable({ children, style, ...props }: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[styles.target, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    overflow: 'hidden',
  },
});
