import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { RootState } from './rootReducer';

const { onFocus, onOnline, removeQueryResult } = baseApi.internalActions;
const isRefetchTrigger = isAnyOf(onFocus, onOnline);

// Other queries must not survive an invalidation: they can hold reported or blocked content, or
// supply the initial values of an editor.
const ALWAYS_RETAINED_ENDPOINTS = [
  'getAgenda',
  'getBooking',
  'getEventPlan',
  'getFirstAgendaDate',
  'getProject',
  'ownBookings',
  'ownProjects',
];

/**
 * RTK Query evicts the queries of closed screens, which must stay readable offline, on focus, on
 * reconnect and on invalidation. This middleware drops the evictions of the first two, and all
 * evictions of ALWAYS_RETAINED_ENDPOINTS. The queries refetch on their next mount.
 */
export const retainUnusedQueries: Middleware<object, RootState> = (store) => (next) => {
  let isHandlingTrigger = false;

  function isRetained(queryCacheKey: string): boolean {
    const endpointName = store.getState().api.queries[queryCacheKey]?.endpointName ?? '';
    return isHandlingTrigger || ALWAYS_RETAINED_ENDPOINTS.includes(endpointName);
  }

  return (action) => {
    if (removeQueryResult.match(action) && isRetained(action.payload.queryCacheKey)) return action;
    if (!isRefetchTrigger(action)) return next(action);
    isHandlingTrigger = true;
    const result = next(action);
    isHandlingTrigger = false;
    return result;
  };
};
