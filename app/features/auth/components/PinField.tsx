import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '@app/components/ErrorText';
import { Text } from '@app/components/Text';
import { TextInput } from '@app/components/TextInput';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { parsePinInput, PIN_LENGTH } from '../pin';

interface Props {
  value: string;
  error?: string;
  onChange: (pin: string) => void;
}

/** One invisible input covers the boxes, so that SMS autofill and paste work. */
export function PinField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === value.length && styles.activeBox,
                error ? styles.invalidBox : null,
              ]}
            >
              <Text variant="headline">{value.charAt(index)}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.pin.label')}
          accessibilityHint={error}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          // The caret is invisible, so a tap must not move it away from the end.
          selection={{ start: value.length, end: value.length }}
          value={value}
          onChangeText={text => onChange(parsePinInput(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.row + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
