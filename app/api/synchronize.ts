import type { AppThunk, RootState } from '@app/redux/types';

import { type LiveEvent, subscribeToLiveUpdates } from './liveUpdates';
import {
  refreshAfterChange,
  refreshAll,
  refreshCatalog,
  refreshOrder,
  refreshOrders,
  refreshUser,
} from './refresh';

const SOCKET_TIMEOUT_MS = 1_000;

function hasFailedQuery({ api }: RootState): boolean {
  return Object.values(api.queries).some(query => query?.error);
}

/**
 * Refreshes the cache, then keeps it current until the returned function is called.
 *
 * Missed events are not replayed, so everything is refetched whenever the socket
 * authenticates. To fetch only once, the first refresh waits for that, but at
 * most `SOCKET_TIMEOUT_MS`, and not at all while a screen may be showing an error.
 */
export function startSynchronization(token: string): AppThunk<() => void> {
  return (dispatch, getState, { createSocket }) => {
    const fallbackTimer = setTimeout(
      () => dispatch(refreshAll()),
      hasFailedQuery(getState()) ? 0 : SOCKET_TIMEOUT_MS,
    );

    function cancelFallbackAndRefresh(): Promise<void> {
      clearTimeout(fallbackTimer);
      return dispatch(refreshAll());
    }

    function refreshForEvent(event: LiveEvent): AppThunk<Promise<void>> {
      switch (event.type) {
        case 'authenticated':
          return refreshAfterChange(cancelFallbackAndRefresh);
        case 'rates.changed':
          return refreshAfterChange(refreshCatalog());
        case 'order.changed':
          return refreshAfterChange(
            refreshOrder(event.orderId),
            refreshOrders(),
          );
      }
    }

    const unsubscribe = subscribeToLiveUpdates({
      createSocket,
      token,
      onEvent: event => dispatch(refreshForEvent(event)),
      // The 401 of this request ends the session.
      onTokenRefused: () => dispatch(refreshAfterChange(refreshUser())),
    });
    return () => {
      clearTimeout(fallbackTimer);
      unsubscribe();
    };
  };
}
