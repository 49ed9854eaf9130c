import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { api } from '@app/api';
import { authSlice, storedAuthSchema } from '@app/features/auth';
import {
  bookingSlice,
  storedBookingSchema,
  uploadsSlice,
} from '@app/features/booking';
import type { KeyValueStorage } from '@app/services';

import { clockSlice, storedClockSchema } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { persistCache, persistSlice } from './persistence';
import { preferencesSlice, storedPreferencesSchema } from './preferencesSlice';
import { sessionSlice, storedSessionSchema } from './sessionSlice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  auth: ReturnType<typeof authSlice.reducer>;
  booking: ReturnType<typeof bookingSlice.reducer>;
  clock: ReturnType<typeof clockSlice.reducer>;
  connection: ReturnType<typeof connectionSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  uploads: ReturnType<typeof uploadsSlice.reducer>;
}

export function createRootReducer(
  storage: KeyValueStorage,
): Reducer<RootState> {
  return combineReducers({
    api: persistCache(storage),
    auth: persistSlice(authSlice, storedAuthSchema, storage),
    booking: persistSlice(bookingSlice, storedBookingSchema, storage),
    clock: persistSlice(clockSlice, storedClockSchema, storage),
    connection: connectionSlice.reducer,
    preferences: persistSlice(
      preferencesSlice,
      storedPreferencesSchema,
      storage,
    ),
    session: persistSlice(sessionSlice, storedSessionSchema, storage),
    uploads: uploadsSlice.reducer,
  });
}
