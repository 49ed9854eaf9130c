import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { LiveSocket } from '@app/api/liveUpdates';
import type { DeviceServices } from '@app/services';

import type { RootState } from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreDependencies {
  services: DeviceServices;
  httpClient: AxiosInstance;
  createSocket: () => LiveSocket;
}

export type { RootState };

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
