import { addListener } from '@reduxjs/toolkit';

import {
  api,
  type BookingRequest,
  refreshAddresses,
  refreshCatalog,
  type RequestError,
  toRequestError,
} from '@app/api';
import {
  type AppDispatch,
  type AppThunk,
  type RootState,
  selectIsConnected,
} from '@app/redux';

import { selectBookingRequest, selectIsUploading } from './selectors';
import {
  addressSelected,
  draftCleared,
  serverDraftReset,
  slotChanged,
} from './slice';
import { earlierSubmissionDetected } from './uploadsSlice';
import { type SectionName, selectFirstInvalidSection } from './validation';

export type SubmitResult =
  | { status: 'booked'; orderId: string }
  | { status: 'invalid'; section: SectionName }
  | { status: 'slotRefused'; slotStart: string; error: RequestError }
  /** The request may have reached the server. Repeating it is safe. */
  | { status: 'unconfirmed' }
  | { status: 'offline' }
  | { status: 'failed'; error: RequestError }
  /** Cancelled, or superseded by an earlier Submit that `isDraftSubmitted` reports. */
  | { status: 'stopped' };

type SubmitThunk = AppThunk<Promise<SubmitResult>>;

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

function waitForUploads(): AppThunk<Promise<void>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => !selectIsUploading(state),
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}

function findBlocker(state: RootState): SubmitResult | undefined {
  if (!selectIsConnected(state)) {
    return { status: 'offline' };
  }
  const section = selectFirstInvalidSection(state);
  return section && { status: 'invalid', section };
}

/** The cache predates the refusal. Once it is current, validation finds the section at fault. */
function revalidateDraft(error: RequestError): SubmitThunk {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(refreshCatalog()),
      dispatch(refreshAddresses()),
    ]);
    return findBlocker(getState()) ?? { status: 'failed', error };
  };
}

function handleRefusal(
  error: RequestError,
  { slotStart }: BookingRequest,
): SubmitThunk {
  return async dispatch => {
    switch (error.code) {
      case 'offline':
      case 'timeout':
        return { status: 'unconfirmed' };
      case 'slot_full':
      case 'slot_unavailable':
        dispatch(slotChanged(null));
        return { status: 'slotRefused', slotStart, error };
      case 'draft_already_submitted':
        dispatch(earlierSubmissionDetected());
        return { status: 'stopped' };
      case 'area_inactive':
      case 'not_found':
      case 'validation_failed':
        return dispatch(revalidateDraft(error));
      default:
        return { status: 'failed', error };
    }
  };
}

function hasServerLostPhotos({ code, fields }: RequestError): boolean {
  return code === 'draft_expired' || fields?.photoIds !== undefined;
}

/**
 * Waits for the running uploads, then creates the order with one request.
 * Aborting `signal` stops only a booking whose request has not been sent.
 */
export function submitBooking(
  signal: AbortSignal,
  canReupload = true,
): SubmitThunk {
  return async (dispatch, getState) => {
    if (!findBlocker(getState()) && selectIsUploading(getState())) {
      await dispatch(waitForUploads());
    }
    if (signal.aborted) {
      return { status: 'stopped' };
    }
    const blocker = findBlocker(getState());
    const request = selectBookingRequest(getState());
    if (blocker || !request) {
      return blocker ?? { status: 'stopped' };
    }

    // A repeat of this request must name the same address, even if the default changes.
    dispatch(addressSelected(request.addressId));
    const response = await dispatch(
      api.endpoints.createOrder.initiate(request),
    );
    if (response.data) {
      return { status: 'booked', orderId: response.data.id };
    }
    // The draft was discarded while the request was in flight.
    if (getState().booking.serverDraftId !== request.draftId) {
      return { status: 'stopped' };
    }
    const error = toRequestError(response.error);
    if (canReupload && hasServerLostPhotos(error)) {
      dispatch(serverDraftReset());
      return dispatch(submitBooking(signal, false));
    }
    return dispatch(handleRefusal(error, request));
  };
}

/** Leaves a newer draft alone, which the seller may have started while Submit was in flight. */
export function clearSubmittedDraft(orderId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().booking.serverDraftId === orderId) {
      dispatch(draftCleared());
    }
  };
}
