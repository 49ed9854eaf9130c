import { createAction } from '@reduxjs/toolkit';

/** `clockOffsetMs` is the server's time minus the device's, or null without a `Date` header. */
export const serverResponded = createAction<{ clockOffsetMs: number | null }>(
  'request/serverResponded',
);

export const serverUnreachable = createAction('request/serverUnreachable');

/** The server refused the current token. */
export const sessionExpired = createAction('request/sessionExpired');
