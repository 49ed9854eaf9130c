import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { serverResponded } from '@app/api/requestActions';

// The Date header has a resolution of 1 s and includes the response's latency.
const OFFSET_TOLERANCE_MS = 3_000;

export const storedClockSchema = z.object({ offsetMs: z.number() });

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {},
  extraReducers: builder => {
    builder.addCase(serverResponded, (state, { payload }) => {
      const offsetMs = payload.clockOffsetMs ?? state.offsetMs;
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) {
        state.offsetMs = offsetMs;
      }
    });
  },
  selectors: {
    /** Add it to `Date.now()` to get the server's time. */
    selectClockOffsetMs: state => state.offsetMs,
  },
});

export const { selectClockOffsetMs } = clockSlice.selectors;
