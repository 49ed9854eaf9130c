import { sendRequest } from '@app/api/sendRequest';

import { signedOut } from './sessionSlice';
import type { AppThunk } from './types';

/** Ends the session at once. Revoking the token is not awaited, so this also works offline. */
export function signOut(): AppThunk {
  return (dispatch, getState, extra) => {
    // The generated mutation would read the token only after it is cleared.
    sendRequest(
      { method: 'POST', url: '/auth/sign-out' },
      { dispatch, getState, extra },
    );
    dispatch(signedOut());
  };
}
