import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { type RequestContext, sendRequest } from './client';
import type { ApiError } from './errors';
import { TAG_TYPES } from './tags';

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export const CACHE_STORAGE_KEY = 'cache';
const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

const sendApiRequest: BaseQuery = ({ body, ...request }, { extra, getState, dispatch }) =>
  sendRequest({ ...request, data: body }, {
    services: extra,
    getState,
    dispatch,
  } as RequestContext);

function extractStoredCache(action: UnknownAction) {
  if (action.type !== REHYDRATE || action.key !== CACHE_STORAGE_KEY) return undefined;
  // Only `queries` is stored; the tags are provided again by the refetch on mount.
  return {
    queries: {},
    mutations: {},
    provided: { tags: {}, keys: {} },
    ...(action.payload as object),
  };
}

/** `generated.ts` adds the endpoints; one module per resource adds their cache rules. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  extractRehydrationInfo: (action) => extractStoredCache(action) as never,
});
