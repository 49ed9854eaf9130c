import { api, type Order } from '@app/api';
import { findWeeklySlot } from '@app/features/slots';
import type { AppThunk } from '@app/redux';

import { draftCleared, orderRepeated, slotProposed } from './slice';

/** Replaces the draft with a copy of `order`, and proposes its weekday and time if that slot is free. */
export function repeatOrder(order: Order): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(draftCleared());
    dispatch(orderRepeated(order));
    const { data: slots, isSuccess } = await dispatch(
      api.endpoints.listSlots.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    const { repeatedOrder, slot } = getState().booking;
    const isSlotUndecided =
      repeatedOrder?.reference === order.reference && slot === null;
    if (isSuccess && isSlotUndecided) {
      dispatch(slotProposed(findWeeklySlot(slots, order.slotStart) ?? null));
    }
  };
}
