import { useTranslation } from 'react-i18next';

import { toRequestError, useVerifyCodeMutation } from '@app/api';
import { useLanguage } from '@app/i18n';
import { signedIn, useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';

import { getRefusalDelay, startPinDelay } from '../pinDelay';

interface PinVerification {
  /** Signs the seller in if `pin` is correct. */
  verifyPin: (pin: string) => Promise<void>;
  isVerifying: boolean;
  /** Why the server refused the PIN, in the seller's words. */
  refusal: string | undefined;
  /** A failure that left the PIN unchecked, so that it can be sent again. */
  error: unknown;
  reset: () => void;
}

export function usePinVerification(phone: string): PinVerification {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [verifyCode, { isLoading, error, reset }] = useVerifyCodeMutation();

  async function verifyPin(pin: string): Promise<void> {
    const result = await verifyCode({ phone, code: pin, language });
    if (result.data) {
      haptics.playSuccess();
      dispatch(signedIn(result.data));
      return;
    }
    haptics.playError();
    const delay = getRefusalDelay(result.error);
    if (delay) {
      dispatch(startPinDelay(phone, delay));
    }
  }

  function describeRefusal(): string | undefined {
    const { code, attemptsRemaining = 0 } = toRequestError(error);
    switch (code) {
      case 'pin_incorrect':
        return t('auth.pin.incorrect', { count: attemptsRemaining });
      case 'pin_expired':
        return t('errors.pin_expired');
      default:
        return undefined;
    }
  }

  const refusal = describeRefusal();
  return {
    verifyPin,
    isVerifying: isLoading,
    refusal,
    error: refusal || getRefusalDelay(error) ? undefined : error,
    reset,
  };
}
