import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { serverResponded, serverUnreachable } from '@app/api/requestActions';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isConnected = payload;
      state.isServerReachable = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(serverResponded, state => {
        state.isServerReachable = true;
      })
      .addCase(serverUnreachable, state => {
        state.isServerReachable = false;
      });
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    /** For display only: a request is still attempted while the device is connected. */
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const { connectivityChanged } = connectionSlice.actions;
export const { selectIsConnected, selectIsOffline } = connectionSlice.selectors;
