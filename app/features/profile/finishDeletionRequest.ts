import { type AppThunk, selectToken, signedOut } from '@app/redux';

/**
 * Clears the device after a deletion request. The server revokes every token,
 * so a 401 can end the session before the request's own response arrives, or
 * on a retry. An expired session would keep the booking draft.
 */
export function finishDeletionRequest(isAccepted: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isAccepted || !selectToken(getState())) {
      dispatch(signedOut());
    }
  };
}
