import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import {
  type ColorName,
  type TextVariant,
  typography,
  useTheme,
} from '@app/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
