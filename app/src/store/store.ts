import {
  addListener,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import { sessionExpired } from '../api/client';
import type { AppServices } from '../services/AppServices';
import { retainUnusedQueries } from './cacheRetention';
import { conversationsChanged, refetchConversations } from './messageSync';
import { createRootReducer, type RootState } from './rootReducer';
import { discardSession, restoreSession, revokeSignedOutSession } from './session';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppStore = ReturnType<typeof createStore>;

const { onFocus, onFocusLost, onOnline } = baseApi.internalActions;

function createStore(services: AppServices) {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch }) => dispatch(discardSession()),
  });
  listener.startListening({
    matcher: isAnyOf(onOnline, onFocus),
    effect: (_action, { dispatch }) => dispatch(revokeSignedOutSession()),
  });
  listener.startListening({ actionCreator: conversationsChanged, effect: refetchConversations });

  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listener.middleware, retainUnusedQueries, baseApi.middleware),
  });
}

/** Resolves once the stored state is loaded. */
function startPersistence(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, resolve);
    // The system can kill an app in the background, and an ended session must leave no cache.
    store.dispatch(
      addListener({
        matcher: isAnyOf(onFocusLost, baseApi.util.resetApiState),
        effect: () => persistor.flush(),
      }),
    );
  });
}

/** Creates the store, and resolves once the stored state and the token are loaded. */
export async function loadStore(services: AppServices): Promise<AppStore> {
  const store = createStore(services);
  await startPersistence(store);
  await store.dispatch(restoreSession());
  void store.dispatch(revokeSignedOutSession());
  return store;
}
