import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { StartAppListening } from '@app/redux';

export const storedBookingSchema = z.object({});
export const bookingSlice = createSlice({
  name: 'booking',
  initialState: {},
  reducers: {},
});
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {},
});
export function addBookingListeners(_startListening: StartAppListening): void {}
