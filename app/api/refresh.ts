import type { AppThunk } from '@app/redux/types';

import {
  api,
  CLOSED_STATUSES,
  isClosedStatus,
  OPEN_ORDERS_FILTER,
} from './api';
import type { OrderRow } from './generated';

type RefreshThunk = AppThunk<Promise<void>>;

const REFETCH = { forceRefetch: true, subscribe: false };
const { endpoints } = api;

/**
 * Runs `thunks` after the running requests. A query's response may predate the
 * change to be fetched, and a mutation may be about to end the session.
 */
export function refreshAfterChange(...thunks: RefreshThunk[]): RefreshThunk {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    await Promise.all([
      ...dispatch(api.util.getRunningQueriesThunk()),
      ...dispatch(api.util.getRunningMutationsThunk()),
    ]);
    if (getState().session.token === token) {
      await Promise.all(thunks.map(thunk => dispatch(thunk)));
    }
  };
}

export function refreshUser(): RefreshThunk {
  return async dispatch => {
    await dispatch(endpoints.getMe.initiate(undefined, REFETCH));
  };
}

export function refreshCatalog(): RefreshThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(endpoints.listAreas.initiate(undefined, REFETCH)),
      dispatch(endpoints.listCategories.initiate(undefined, REFETCH)),
      dispatch(endpoints.listRates.initiate(undefined, REFETCH)),
    ]);
  };
}

export function refreshAddresses(): RefreshThunk {
  return async dispatch => {
    await dispatch(endpoints.listAddresses.initiate(undefined, REFETCH));
  };
}

export function refreshOrder(orderId: string): RefreshThunk {
  return async dispatch => {
    await dispatch(endpoints.getOrder.initiate(orderId, REFETCH));
  };
}

/**
 * Caches the details of `rows` for offline use, one at a time to leave bandwidth
 * for the seller's own requests. A cached closed order rarely changes, so it is skipped.
 */
function cacheOrderDetails(rows: OrderRow[]): RefreshThunk {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    for (const row of rows) {
      const state = getState();
      if (
        state.session.token !== token ||
        !state.connection.isServerReachable
      ) {
        return;
      }
      const cachedOrder = endpoints.getOrder.select(row.id)(state).data;
      if (!cachedOrder || !isClosedStatus(cachedOrder.status)) {
        await dispatch(refreshOrder(row.id));
      }
    }
  };
}

/** Resolves when the lists are current. Their details are cached in the background. */
export function refreshOrders(): RefreshThunk {
  return async dispatch => {
    const [openOrders, closedOrders] = await Promise.all([
      dispatch(endpoints.listOrders.initiate(OPEN_ORDERS_FILTER, REFETCH)),
      Promise.all(
        CLOSED_STATUSES.map(status =>
          dispatch(endpoints.listClosedOrders.initiate(status, REFETCH)),
        ),
      ),
      dispatch(endpoints.getSummary.initiate(undefined, REFETCH)),
    ]);
    if (openOrders.isSuccess) {
      const closedRows = closedOrders.flatMap(
        ({ data }) => data?.pages[0]?.results ?? [],
      );
      dispatch(cacheOrderDetails([...openOrders.data.results, ...closedRows]));
    }
  };
}

/** Covers closed orders, which `refreshOrders` skips once they are cached. */
function retryFailedOrders(): RefreshThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const failedOrderIds = api.util
      .selectCachedArgsForQuery(state, 'getOrder')
      .filter(orderId => endpoints.getOrder.select(orderId)(state).isError);
    await Promise.all(failedOrderIds.map(id => dispatch(refreshOrder(id))));
  };
}

export function refreshAll(): RefreshThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(refreshCatalog()),
      dispatch(refreshOrders()),
      dispatch(refreshAddresses()),
      dispatch(retryFailedOrders()),
      dispatch(refreshUser()),
      dispatch(endpoints.getConfig.initiate(undefined, REFETCH)),
    ]);
  };
}
