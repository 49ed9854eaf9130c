import { toRequestError } from '@app/api';
import { type AppThunk, selectClockOffsetMs } from '@app/redux';

import { type PinDelay, pinDelayStarted } from './slice';

export interface Delay {
  reason: PinDelay['reason'];
  seconds: number;
}

/** Returns the delay that a refusal imposes, or undefined for any other error. */
export function getRefusalDelay(error: unknown): Delay | undefined {
  const { code, retryAfterSeconds, hasLivePin } = toRequestError(error);
  if (retryAfterSeconds === undefined) {
    return undefined;
  }
  if (code === 'phone_locked') {
    return { reason: 'lock', seconds: retryAfterSeconds };
  }
  return {
    reason: hasLivePin ? 'resend' : 'rateLimit',
    seconds: retryAfterSeconds,
  };
}

export function startPinDelay(
  phone: string,
  { reason, seconds }: Delay,
): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now() + selectClockOffsetMs(getState());
    dispatch(
      pinDelayStarted({ phone, reason, endsAtMs: nowMs + seconds * 1000 }),
    );
  };
}
