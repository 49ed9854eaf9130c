import type { AppThunk } from '@app/redux/types';

import { type LiveEvent, subscribeToLiveUpdates } from './liveUpdates';
import {
  refreshAfterChange,
  refreshAll,
  refreshCatalog,
  refreshOrder,
  refreshOrders,
  refreshUser,
} from './refresh';

function refreshForEvent(event: LiveEvent): AppThunk<Promise<void>> {
  switch (event.type) {
    // Events that were sent while the socket was closed are not replayed.
    case 'authenticated':
      return refreshAfterChange(refreshAll());
    case 'rates.changed':
      return refreshAfterChange(refreshCatalog());
    case 'order.changed':
      return refreshAfterChange(refreshOrder(event.orderId), refreshOrders());
  }
}

/** Refreshes the cache, then keeps it current until the returned function is called. */
export function startSynchronization(token: string): AppThunk<() => void> {
  return (dispatch, _getState, { createSocket }) => {
    dispatch(refreshAll());
    return subscribeToLiveUpdates({
      createSocket,
      token,
      onEvent: event => dispatch(refreshForEvent(event)),
      // The 401 of this request ends the session.
      onTokenRefused: () => dispatch(refreshAfterChange(refreshUser())),
    });
  };
}
