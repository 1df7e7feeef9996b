import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';

const { onFocus, onOnline, removeQueryResult } = baseApi.internalActions;
const isRefetchTrigger = isAnyOf(onFocus, onOnline);

/**
 * On focus and on reconnect, RTK Query evicts the queries of closed screens, which must stay
 * readable offline. This middleware drops those evictions; the queries refetch on their next mount.
 */
export const retainUnusedQueries: Middleware = () => (next) => {
  let isHandlingTrigger = false;

  return (action) => {
    if (isHandlingTrigger && removeQueryResult.match(action)) return action;
    if (!isRefetchTrigger(action)) return next(action);
    isHandlingTrigger = true;
    const result = next(action);
    isHandlingTrigger = false;
    return result;
  };
};
