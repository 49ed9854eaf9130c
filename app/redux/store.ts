import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  type Persistor,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import { api, sessionExpired } from '@app/api';
import { addCacheListeners } from '@app/api/cacheUpdates';
import { addBookingListeners, bookingSlice } from '@app/features/booking';

import { createRootReducer } from './rootReducer';
import { signedIn, signedOut } from './sessionSlice';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

export function createPersistedStore(
  dependencies: StoreDependencies,
): PersistedStore {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });
  addCacheListeners(listeners.startListening);
  addBookingListeners(listeners.startListening);
  // Sign-in also resets, in case the app was killed before the emptied cache was stored.
  listeners.startListening({
    matcher: isAnyOf(signedIn, signedOut, sessionExpired),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      dependencies.services.system.deleteSharedFiles();
    },
  });

  const store = configureStore({
    reducer: createRootReducer(dependencies.services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer already freezes the state, and scanning the cache on each action is slow.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoreState: true,
        },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store);
  // redux-persist serializes one field per timer tick and writes after the last,
  // so a submitted draft would stay stored while the next screen renders.
  listeners.startListening({
    actionCreator: bookingSlice.actions.draftCleared,
    effect: () => persistor.flush(),
  });
  return { store, persistor };
}
