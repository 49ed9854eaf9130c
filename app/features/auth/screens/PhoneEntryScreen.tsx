import { type ReactElement, useState } from 'react';
import { Keyboard, StatusBar, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, RequestErrorBanner } from '@app/components/Banner';
import { Button, TextButton } from '@app/components/Button';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { Text } from '@app/components/Text';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux';
import { createStylesHook, spacing } from '@app/theme';

import { DelayNotice } from '../components/DelayNotice';
import { PhoneField } from '../components/PhoneField';
import { WelcomeHero } from '../components/WelcomeHero';
import { useDeletionReceipt } from '../hooks/useDeletionReceipt';
import { usePinRequest } from '../hooks/usePinRequest';
import { useRemainingDelay } from '../hooks/useRemainingDelay';
import { formatPhoneInput, normalizePhone } from '../phone';
import { selectIsSessionExpired, selectPinDelay } from '../slice';

export function PhoneEntryScreen({
  navigation,
}: ScreenProps<'PhoneEntry'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { openPrivacyNotice } = useExternalLinks();
  const { requestPin, isRequesting, error, reset } = usePinRequest();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const lastPhone = useAppSelector(state => selectPinDelay(state)?.phone);
  const [text, setText] = useState(formatPhoneInput(lastPhone ?? ''));
  const [isInvalid, setIsInvalid] = useState(false);
  const phone = normalizePhone(text);
  const delay = useRemainingDelay(phone);
  useDeletionReceipt();

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
    if (error) {
      reset();
    }
  }

  async function submitPhone(): Promise<void> {
    if (!phone) {
      setIsInvalid(true);
      // The keyboard would cover the error below the field.
      Keyboard.dismiss();
    } else if (!isRequesting && (await requestPin(phone))) {
      navigation.navigate('PinVerify', { phone });
    }
  }

  // The notice and the error are in the footer, where the keyboard cannot cover them.
  const footer =
    delay && delay.reason !== 'resend' ? (
      <DelayNotice reason={delay.reason} seconds={delay.seconds} />
    ) : (
      <>
        {error ? <RequestErrorBanner error={error} /> : null}
        <Button
          label={t('auth.phone.submit')}
          isBusy={isRequesting}
          onPress={submitPhone}
        />
      </>
    );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScreenLayout isFullBleed footer={footer}>
        <WelcomeHero />
        <View style={styles.form}>
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {t('auth.phone.title')}
            </Text>
            <Text color="secondaryText">{t('auth.phone.subtitle')}</Text>
          </View>
          {isSessionExpired && (
            <Banner
              tone="info"
              icon="information-outline"
              message={t('auth.phone.sessionExpired')}
            />
          )}
          <PhoneField
            value={text}
            error={isInvalid ? t('auth.phone.invalid') : undefined}
            onChange={changeText}
            onSubmit={submitPhone}
          />
          <TextButton
            icon="shield-lock-outline"
            label={t('common.privacyNotice')}
            onPress={openPrivacyNotice}
            style={styles.privacyLink}
          />
        </View>
      </ScreenLayout>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titles: { gap: spacing.xs },
  privacyLink: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.lg,
    marginLeft: -spacing.sm,
  },
}));
