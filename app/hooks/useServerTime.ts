import { useSyncExternalStore } from 'react';

import { selectClockOffsetMs, useAppSelector } from '@app/redux';
import { toIndiaDate } from '@app/utils/indiaTime';

const TICK_INTERVAL_MS = 1_000;

// One interval serves all subscribers. Polling, unlike a timeout set for the
// deadline, stays correct after the device has slept.
const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    interval = setInterval(
      () => listeners.forEach(notify => notify()),
      TICK_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
    }
  };
}

/** Derives a value from the server's time each second, and re-renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () =>
    select(Date.now() + offsetMs),
  );
}

/** The current day in India, as `YYYY-MM-DD`. */
export function useToday(): string {
  return useServerTime(toIndiaDate);
}
