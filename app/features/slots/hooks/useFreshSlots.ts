import { useEffect } from 'react';

import { type Slot, useListSlotsQuery } from '@app/api';
import { useToday } from '@app/hooks/useServerTime';
import { selectIsConnected, useAppSelector } from '@app/redux';

const POLLING_INTERVAL_MS = 30_000;

interface FreshSlots {
  slots: Slot[] | undefined;
  loadError: unknown;
  refetch: () => void;
}

/** While `isActive`, refetches on activation, on reconnect, on a new `refusal` and periodically. */
export function useFreshSlots(isActive: boolean, refusal: unknown): FreshSlots {
  const today = useToday();
  const isConnected = useAppSelector(selectIsConnected);
  const { data, error, isFetching, refetch } = useListSlotsQuery(today, {
    skip: !isActive,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  useEffect(() => {
    if (isActive) {
      refetch();
    }
  }, [isActive, isConnected, refusal, refetch]);
  return { slots: data, loadError: isFetching ? undefined : error, refetch };
}
