import { useServerTime } from '@app/hooks/useServerTime';
import { useAppSelector } from '@app/redux';

import type { Delay } from '../pinDelay';
import { selectPinDelay } from '../slice';

/** Counts down the delay before `phone` can get a PIN. Returns undefined once there is none. */
export function useRemainingDelay(phone: string | null): Delay | undefined {
  const pinDelay = useAppSelector(selectPinDelay);
  const seconds = useServerTime(nowMs =>
    pinDelay?.phone === phone
      ? Math.max(0, Math.ceil((pinDelay.endsAtMs - nowMs) / 1000))
      : 0,
  );
  return pinDelay && seconds > 0
    ? { reason: pinDelay.reason, seconds }
    : undefined;
}
