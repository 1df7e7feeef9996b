import { combineReducers, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/AppServices';
import { authSlice } from './auth';
import { createCacheReducer } from './cachePersistence';
import { connectivitySlice } from './connectivity';
import { draftsSlice } from './drafts';
import { persistSlice } from './persistence';
import { preferencesSlice } from './preferences';
import { recentSearchesSlice } from './recentSearches';
import { createUnsentMessagesReducer } from './unsentMessages';

/** A persisted reducer keeps its write queue in a closure, so each store needs its own. */
export function createRootReducer() {
  return combineReducers({
    api: createCacheReducer(),
    auth: persistSlice(authSlice, { version: 1, whitelist: ['account', 'dataOwnerId'] }),
    connectivity: connectivitySlice.reducer,
    drafts: persistSlice(draftsSlice, { version: 1 }),
    preferences: persistSlice(preferencesSlice, { version: 1 }),
    recentSearches: persistSlice(recentSearchesSlice, { version: 1 }),
    unsentMessages: createUnsentMessagesReducer(),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppServices,
  UnknownAction
>;
