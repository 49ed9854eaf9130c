import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { api, sessionExpired } from '@app/api';
import { signedIn } from '@app/redux';

const pinDelaySchema = z.object({
  phone: z.string(),
  /** With `resend` the last PIN can still be entered. With the other two there is none. */
  reason: z.enum(['resend', 'rateLimit', 'lock']),
  /** On the server's clock. */
  endsAtMs: z.number(),
});

export const storedAuthSchema = z.object({
  /** The delay before the number that was last used can get another PIN. */
  pinDelay: pinDelaySchema.nullable(),
  isSessionExpired: z.boolean(),
  /** Carries a deletion request's due date across the sign-out, until it is shown. */
  deletionDueAt: z.string().nullable(),
});

export type PinDelay = z.infer<typeof pinDelaySchema>;

const initialState: z.infer<typeof storedAuthSchema> = {
  pinDelay: null,
  isSessionExpired: false,
  deletionDueAt: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    pinDelayStarted: (state, { payload }: PayloadAction<PinDelay>) => {
      state.pinDelay = payload;
    },
    deletionDueDateShown: state => {
      state.deletionDueAt = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, () => initialState)
      .addCase(sessionExpired, state => {
        state.isSessionExpired = true;
      })
      .addMatcher(
        api.endpoints.requestDeletion.matchFulfilled,
        (state, { payload }) => {
          state.deletionDueAt = payload.deletionDueAt;
        },
      );
  },
  selectors: {
    selectPinDelay: state => state.pinDelay,
    selectIsSessionExpired: state => state.isSessionExpired,
    selectDeletionDueAt: state => state.deletionDueAt,
  },
});

export const { deletionDueDateShown, pinDelayStarted } = authSlice.actions;
export const { selectDeletionDueAt, selectIsSessionExpired, selectPinDelay } =
  authSlice.selectors;
