import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { typography, useTheme } from '@app/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Its container shows the label and the focus. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
