import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@app/components/Banner';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { spacing, useTheme } from '@app/theme';

import { usePinVerification } from '../hooks/usePinVerification';
import { PIN_LENGTH } from '../pin';
import { PinField } from './PinField';

/** Submits the PIN as soon as it is complete. */
export function PinForm({ phone }: { phone: string }): ReactElement {
  const { verifyPin, isVerifying, refusal, error, reset } =
    usePinVerification(phone);
  const [pin, setPin] = useState('');

  function changePin(newPin: string): void {
    // Disabling the input while the PIN is checked would close the keyboard.
    if (isVerifying || newPin === pin) {
      return;
    }
    setPin(newPin);
    if (newPin.length === PIN_LENGTH) {
      verifyPin(newPin);
    } else {
      reset();
    }
  }

  return (
    <>
      <PinField value={pin} error={refusal} onChange={changePin} />
      {isVerifying && <VerifyingIndicator />}
      {error ? (
        <RequestErrorBanner error={error} onRetry={() => verifyPin(pin)} />
      ) : null}
    </>
  );
}

function VerifyingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t('auth.pin.verifying');
  useAnnouncement(message);
  return (
    <View style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="callout" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
