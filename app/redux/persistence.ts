import type { Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  type PersistConfig,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import { z } from 'zod/v3';

import { api } from '@app/api';
import { CACHE_STORAGE_KEY } from '@app/api/baseApi';
import type { KeyValueStorage } from '@app/services';

/** Increase it, and add a migration, when the shape of stored state changes. */
const STORAGE_VERSION = 1;

/** Slot availability goes stale in minutes, and the data export is not needed again. */
const UNCACHED_ENDPOINTS = ['getDataExport', 'listSlots'];

type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];

const storedCacheSchema = z
  .object({
    queries: z.record(z.object({ endpointName: z.string() }).passthrough()),
  })
  .transform(({ queries }) => ({
    queries,
    mutations: {},
    provided: { keys: {}, tags: {} },
  }));

/**
 * Each slice has its own storage key: typing into the draft does not rewrite
 * the cache, and a corrupt value resets only its own slice.
 */
function createPersistConfig<State>(
  key: string,
  schema: z.ZodTypeAny,
  storage: KeyValueStorage,
): PersistConfig<State> {
  return {
    key,
    storage,
    version: STORAGE_VERSION,
    // The default timeout would start with empty state on a slow device, then overwrite the stored state.
    timeout: 0,
    migrate: async storedState =>
      schema.safeParse(storedState).data as PersistedState,
  };
}

export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodTypeAny,
  storage: KeyValueStorage,
): Reducer<State> {
  const config = createPersistConfig<State>(slice.name, schema, storage);
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

/** RTK Query restores only settled entries, so a pending or failed refetch is stored as its last result. */
function keepLastResults(queries: Queries): Queries {
  const entries = Object.entries(queries)
    .filter(
      ([, query]) =>
        query?.data !== undefined &&
        !UNCACHED_ENDPOINTS.includes(query.endpointName),
    )
    .map(([cacheKey, query]) => [
      cacheKey,
      {
        status: 'fulfilled',
        endpointName: query?.endpointName,
        requestId: query?.requestId,
        originalArgs: query?.originalArgs,
        data: query?.data,
        // Restored data is shown at once, and counts as stale.
        fulfilledTimeStamp: 0,
      },
    ]);
  return Object.fromEntries(entries);
}

export function persistCache(storage: KeyValueStorage): Reducer<ApiState> {
  const config: PersistConfig<ApiState> = {
    ...createPersistConfig(CACHE_STORAGE_KEY, storedCacheSchema, storage),
    whitelist: ['queries'],
    transforms: [
      createTransform(keepLastResults, null, { whitelist: ['queries'] }),
    ],
    // baseApi's extractRehydrationInfo merges the stored entries.
    stateReconciler: false,
    // Coalesces a burst of responses into one write.
    throttle: 100,
  };
  return persistReducer(config, api.reducer) as unknown as Reducer<ApiState>;
}
