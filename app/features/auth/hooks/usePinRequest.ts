import { useRequestCodeMutation } from '@app/api';
import { useLanguage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { type Delay, getRefusalDelay, startPinDelay } from '../pinDelay';

interface PinRequest {
  /** Resolves to whether `phone` now has a PIN to enter, new or not. */
  requestPin: (phone: string) => Promise<boolean>;
  isRequesting: boolean;
  /** The id of the last request, if it sent a new PIN. */
  sentRequestId: string | undefined;
  /** A failure that no countdown explains. */
  error: unknown;
  reset: () => void;
}

export function usePinRequest(): PinRequest {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [requestCode, { isLoading, isSuccess, requestId, error, reset }] =
    useRequestCodeMutation();

  async function requestPin(phone: string): Promise<boolean> {
    const result = await requestCode({ phone, language });
    const delay: Delay | undefined = result.data
      ? { reason: 'resend', seconds: result.data.resendAfterSeconds }
      : getRefusalDelay(result.error);
    if (delay) {
      dispatch(startPinDelay(phone, delay));
    }
    return delay?.reason === 'resend';
  }

  return {
    requestPin,
    isRequesting: isLoading,
    sentRequestId: isSuccess ? requestId : undefined,
    error: getRefusalDelay(error) ? undefined : error,
    reset,
  };
}
