import { useState } from 'react';

import { useRequestCodeMutation } from '@app/api';
import { useLanguage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { type Delay, getRefusalDelay, startPinDelay } from '../pinDelay';

interface PinRequest {
  /** Resolves to whether `phone` now has a PIN to enter, new or not. */
  requestPin: (phone: string) => Promise<boolean>;
  isRequesting: boolean;
  /** Whether the last request sent a new PIN. */
  isSent: boolean;
  sentPinCount: number;
  /** A failure that no countdown explains. */
  error: unknown;
  reset: () => void;
}

export function usePinRequest(): PinRequest {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [requestCode, { isLoading, isSuccess, error, reset }] =
    useRequestCodeMutation();
  const [sentPinCount, setSentPinCount] = useState(0);

  async function requestPin(phone: string): Promise<boolean> {
    const result = await requestCode({ phone, language });
    if (result.data) {
      setSentPinCount(count => count + 1);
    }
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
    isSent: isSuccess,
    sentPinCount,
    error: getRefusalDelay(error) ? undefined : error,
    reset,
  };
}
