import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
} from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import type { RequestError } from './requestError';
import { type RequestContext, sendRequest } from './sendRequest';

export const CACHE_STORAGE_KEY = 'cache';
const STALE_AFTER_SECONDS = 30;

interface QueryArguments {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

type CacheState = CombinedState<Record<never, never>, never, 'api'>;

const baseQuery: BaseQueryFn<QueryArguments, unknown, RequestError> = (
  { body, ...config },
  context,
) =>
  sendRequest(
    { ...config, data: body, signal: context.signal },
    context as RequestContext,
  );

/**
 * The cache is also the offline store, so entries are never evicted. Endpoints
 * have no tags, because invalidating a tag deletes entries that no screen is
 * showing; `refresh.ts` refetches them instead.
 */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  extractRehydrationInfo(action): CacheState | undefined {
    if (action.type === REHYDRATE && action.key === CACHE_STORAGE_KEY) {
      return action.payload as CacheState | undefined;
    }
  },
});
