import { createTransform } from 'redux-persist';

import { baseApi, CACHE_STORAGE_KEY } from '../api/baseApi';
import { getErrorCode } from '../api/errors';
import { isMessageHistory } from '../api/messages';
import { isPages } from '../api/pagination';
import { persistSlice } from './persistence';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];
type QueryEntry = NonNullable<Queries[string]>;

// Increment it when a cached response changes shape; a cache of another version is discarded.
const CACHE_VERSION = 1;
// Android's AsyncStorage cannot read a value of about 2 MB.
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_STORED_PAGE_COUNT = 2;
const MAX_STORED_MESSAGE_COUNT = 100;
// A write serializes the whole cache on the JavaScript thread. `loadStore` adds the urgent writes.
export const CACHE_WRITE_INTERVAL_MILLISECONDS = 30_000;

const byteCounts = new WeakMap<QueryEntry, number>();

/** Keeps the start of a paged list and the end of a conversation. */
function truncateData(data: unknown): unknown {
  if (isMessageHistory(data)) return { messages: data.messages.slice(-MAX_STORED_MESSAGE_COUNT) };
  if (!isPages(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** A pending or failed refetch is stored as its last success, so that the next start can use it. */
function convertToStoredEntry(entry: QueryEntry) {
  const data = truncateData(entry.data);
  return { ...entry, data, status: 'fulfilled', error: undefined, direction: undefined };
}

function countStoredBytes(cacheKey: string, entry: QueryEntry): number {
  let byteCount = byteCounts.get(entry);
  if (byteCount === undefined) {
    // redux-persist serializes twice: each field of the state, then the whole.
    const storedText = JSON.stringify(JSON.stringify([cacheKey, convertToStoredEntry(entry)]));
    byteCount = new TextEncoder().encode(storedText).length;
    byteCounts.set(entry, byteCount);
  }
  return byteCount;
}

/** Returns the most recently fetched entries that fit in MAX_CACHE_BYTES. */
function selectStoredQueries(queries: Queries) {
  const newestEntries = (Object.entries(queries) as [string, QueryEntry][])
    .filter(([, entry]) => entry.data !== undefined && getErrorCode(entry.error) !== 'not_found')
    .sort(
      ([, first], [, second]) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0),
    );

  const storedQueries: Record<string, unknown> = {};
  let remainingBytes = MAX_CACHE_BYTES;
  for (const [cacheKey, entry] of newestEntries) {
    const byteCount = countStoredBytes(cacheKey, entry);
    if (byteCount > remainingBytes) continue;
    storedQueries[cacheKey] = convertToStoredEntry(entry);
    remainingBytes -= byteCount;
  }
  return storedQueries;
}

export function createCacheReducer() {
  return persistSlice(
    { name: CACHE_STORAGE_KEY, reducer: baseApi.reducer },
    {
      version: CACHE_VERSION,
      migrate: async (state) => (state?._persist.version === CACHE_VERSION ? state : undefined),
      whitelist: ['queries'],
      transforms: [createTransform(selectStoredQueries, null, { whitelist: ['queries'] })],
      throttle: CACHE_WRITE_INTERVAL_MILLISECONDS,
      // RTK Query merges the stored state itself, through `extractRehydrationInfo`.
      stateReconciler: false,
    },
  );
}
