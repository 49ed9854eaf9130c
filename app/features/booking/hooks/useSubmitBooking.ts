import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@app/components/Toast';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';

import {
  clearSubmittedDraft,
  submitBooking,
  type SubmitResult,
} from '../submitBooking';

interface Submission {
  isSubmitting: boolean;
  lastResult: SubmitResult | undefined;
  submit: () => void;
  /** Stops waiting for uploads. Leaving the screen does the same, so nothing is sent unseen. */
  cancel: () => void;
  clearLastResult: () => void;
}

/** Calls `onResult` unless the submission was cancelled or the screen was closed. */
export function useSubmitBooking(
  onResult: (result: SubmitResult) => void,
): Submission {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [lastResult, setLastResult] = useState<SubmitResult>();
  // A ref, because a second tap can arrive before `isSubmitting` has rendered.
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endSubmission(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setIsSubmitting(false);
  }

  async function submit(): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    Keyboard.dismiss();
    setIsSubmitting(true);
    setLastResult(undefined);

    const result = await dispatch(submitBooking(signal));

    const isBooked = result.status === 'booked';
    const isFailure = !isBooked && result.status !== 'stopped';
    if (!signal.aborted) {
      endSubmission();
      setLastResult(result);
      onResult(result);
    } else if (isBooked || isFailure) {
      showToast(t(isBooked ? 'booking.booked' : 'booking.notBooked'));
    }
    if (isFailure) {
      haptics.playError();
    }
    if (isBooked) {
      dispatch(clearSubmittedDraft(result.orderId));
    }
  }

  return {
    isSubmitting,
    lastResult,
    submit,
    cancel: endSubmission,
    clearLastResult: () => setLastResult(undefined),
  };
}
