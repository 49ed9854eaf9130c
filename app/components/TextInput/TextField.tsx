import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@app/components/ErrorText';
import { Text } from '@app/components/Text';
import { sizes, spacing } from '@app/theme';

import { TextInput, type TextInputProps } from './TextInput';

const MULTILINE_MIN_HEIGHT = 96;

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

/** A labelled input, as a row of a `ListSection`. */
export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = isFocused ? 'primary' : 'secondaryText';
  return (
    <View>
      <Text
        aria-hidden
        variant="caption"
        color={error ? 'error' : labelColor}
        style={styles.label}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {error ? <ErrorText message={error} style={styles.error} /> : null}
    </View>
  );
}

// The input extends under the label, so that a tap anywhere on the row focuses it.
const LABEL_OVERLAP = spacing.xl;

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  input: {
    minHeight: sizes.row,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP + spacing.xxs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  multilineInput: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
