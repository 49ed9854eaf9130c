import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '@app/components/ErrorText';
import { Text } from '@app/components/Text';
import { TextInput } from '@app/components/TextInput';
import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  typography,
} from '@app/theme';

import { COUNTRY_CODE, formatPhoneInput } from '../phone';

interface Props {
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** It has no `maxLength`, which would cut a number that is pasted with its prefix. */
export function PhoneField({
  value,
  error,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="secondaryText"
        style={styles.label}
      >
        {t('auth.phone.label')}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error ? styles.invalidFrame : null,
        ]}
      >
        <Text variant="sectionTitle" style={styles.prefix}>
          {COUNTRY_CODE}
        </Text>
        <TextInput
          aria-label={t('auth.phone.label')}
          accessibilityHint={error}
          autoComplete="tel"
          inputMode="tel"
          value={value}
          onChangeText={text => onChange(formatPhoneInput(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error ? (
        <ErrorText message={error} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('auth.phone.hint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.sm },
  label: { textTransform: 'uppercase' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.error },
  prefix: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  input: {
    flex: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    fontSize: typography.sectionTitle.fontSize,
  },
}));
