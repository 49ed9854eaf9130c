import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { api, sessionExpired, type User } from '@app/api';

interface SessionState {
  token: string | null;
  user: User | null;
}

export const storedSessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), phone: z.string() }).passthrough(),
});

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      { payload }: PayloadAction<{ token: string; user: User }>,
    ) => payload,
    signedOut: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(sessionExpired, () => initialState)
      .addMatcher(
        isAnyOf(
          api.endpoints.getMe.matchFulfilled,
          api.endpoints.updateMe.matchFulfilled,
          api.endpoints.withdrawDeletion.matchFulfilled,
        ),
        (state, { payload }) => {
          if (state.user?.id === payload.id) {
            state.user = payload;
          }
        },
      );
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectToken, selectUser } = sessionSlice.selectors;
