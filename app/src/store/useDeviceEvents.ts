import { useEffect } from 'react';
import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import { useServices } from '../services/AppServices';
import { useAppStore } from './hooks';

const { onOnline, onOffline, onFocus, onFocusLost } = baseApi.internalActions;

/** Forwards connectivity and foreground changes to the store, where they refetch open queries. */
export function useDeviceEvents(): void {
  const store = useAppStore();
  const { connectivityMonitor } = useServices();

  useEffect(
    () =>
      connectivityMonitor.subscribe((isOnline) => {
        if (isOnline === store.getState().connectivity.isOnline) return;
        store.dispatch(isOnline ? onOnline() : onOffline());
      }),
    [connectivityMonitor, store],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS delivers no network events to an app in the background.
      if (appState === 'active') connectivityMonitor.checkConnection();
      store.dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [connectivityMonitor, store]);
}
