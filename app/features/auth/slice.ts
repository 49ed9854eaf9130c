import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const storedAuthSchema = z.object({});
export const authSlice = createSlice({
  name: 'auth',
  initialState: {},
  reducers: {},
});
