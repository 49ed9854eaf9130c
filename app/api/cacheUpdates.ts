import { isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, StartAppListening } from '@app/redux/types';

import { api, isClosedStatus, OPEN_ORDERS_FILTER } from './api';
import type { Address, Order } from './generated';
import { refreshAfterChange, refreshOrders } from './refresh';
import { toOrderRow } from './toOrderRow';

const { endpoints, util } = api;

/** Replaces the element that has `item.id`, or inserts `item` at `insertIndex`. */
function upsertById<Item extends { id: string }>(
  items: Item[],
  item: Item,
  insertIndex: number,
): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) {
    items.splice(insertIndex, 0, item);
  } else {
    items[index] = item;
  }
}

/** Moves `order` into the list of its status, and replaces its detail. */
function storeOrder(order: Order): AppThunk {
  return dispatch => {
    const { status } = order;
    const isClosed = isClosedStatus(status);
    const row = toOrderRow(order);
    dispatch(
      util.upsertQueryEntries(
        [{ endpointName: 'getOrder', arg: order.id, value: order }],
        { ignoreEarlierFetches: true },
      ),
    );
    dispatch(
      util.updateQueryData('listOrders', OPEN_ORDERS_FILTER, page => {
        if (isClosed) {
          page.results = page.results.filter(({ id }) => id !== order.id);
        } else {
          upsertById(page.results, row, 0);
        }
      }),
    );
    if (isClosed) {
      dispatch(
        util.updateQueryData('listClosedOrders', status, ({ pages }) => {
          upsertById(pages[0]?.results ?? [], row, 0);
        }),
      );
    }
  };
}

function updateAddresses(
  update: (addresses: Address[]) => Address[],
): AppThunk {
  return (dispatch, getState) => {
    const { data } = endpoints.listAddresses.select()(getState());
    if (!data) {
      dispatch(
        endpoints.listAddresses.initiate(undefined, { subscribe: false }),
      );
      return;
    }
    const value = update([...data]);
    dispatch(
      util.upsertQueryEntries(
        [{ endpointName: 'listAddresses', arg: undefined, value }],
        { ignoreEarlierFetches: true },
      ),
    );
  };
}

/** Writes each mutation's response into the cache, so that screens show it without another request. */
export function addCacheListeners(startListening: StartAppListening): void {
  const isOrderSaved = isAnyOf(
    endpoints.createOrder.matchFulfilled,
    endpoints.rescheduleOrder.matchFulfilled,
    endpoints.cancelOrder.matchFulfilled,
    endpoints.createProblemReport.matchFulfilled,
  );
  startListening({
    matcher: isOrderSaved,
    effect: ({ payload }, { dispatch }) => {
      dispatch(storeOrder(payload));
    },
  });

  const isAddressSaved = isAnyOf(
    endpoints.createAddress.matchFulfilled,
    endpoints.updateAddress.matchFulfilled,
  );
  startListening({
    matcher: isAddressSaved,
    effect: ({ payload }, { dispatch }) => {
      dispatch(
        updateAddresses(addresses => {
          upsertById(addresses, payload, addresses.length);
          return addresses;
        }),
      );
    },
  });

  startListening({
    matcher: endpoints.deleteAddress.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(
        updateAddresses(addresses =>
          addresses.filter(({ id }) => id !== meta.arg.originalArgs),
        ),
      );
    },
  });

  // Open orders follow edits to their address, and a withdrawn deletion request may have cancelled some.
  startListening({
    matcher: isAnyOf(
      endpoints.updateAddress.matchFulfilled,
      endpoints.withdrawDeletion.matchFulfilled,
    ),
    effect: (_action, { dispatch }) =>
      dispatch(refreshAfterChange(refreshOrders())),
  });
}
