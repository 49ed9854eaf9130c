import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, RequestErrorBanner } from '@app/components/Banner';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/routes';
import { formatPhone } from '@app/utils/numberFormats';

import { DelayNotice } from '../components/DelayNotice';
import { InlineAction } from '../components/InlineAction';
import { PinForm } from '../components/PinForm';
import { formatCountdown } from '../countdown';
import { usePinRequest } from '../hooks/usePinRequest';
import { useRemainingDelay } from '../hooks/useRemainingDelay';

export function PinVerifyScreen({
  navigation,
  route,
}: ScreenProps<'PinVerify'>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const delay = useRemainingDelay(phone);
  const { requestPin, isRequesting, isSent, sentPinCount, error } =
    usePinRequest();

  function getResendLabel(): string {
    if (delay) {
      return t('auth.pin.resendIn', { time: formatCountdown(delay.seconds) });
    }
    return isRequesting ? t('auth.pin.resending') : t('auth.pin.resend');
  }

  return (
    <ScreenLayout header={{ title: t('auth.pin.title'), variant: 'large' }}>
      <InlineAction
        text={t('auth.pin.sentTo', { phone: formatPhone(phone) })}
        label={t('auth.pin.change')}
        onPress={() => navigation.goBack()}
      />
      {delay && delay.reason !== 'resend' ? (
        <DelayNotice reason={delay.reason} seconds={delay.seconds} />
      ) : (
        // A new PIN gets an empty form.
        <PinForm key={sentPinCount} phone={phone} />
      )}
      <InlineAction
        text={t('auth.pin.notReceived')}
        label={getResendLabel()}
        isDisabled={delay !== undefined || isRequesting}
        onPress={() => requestPin(phone)}
      />
      {isSent && delay?.reason === 'resend' ? (
        <Banner
          tone="success"
          icon="message-check-outline"
          message={t('auth.pin.resent')}
        />
      ) : null}
      {error ? <RequestErrorBanner error={error} /> : null}
    </ScreenLayout>
  );
}
