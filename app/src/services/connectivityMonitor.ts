import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

export interface ConnectivityMonitor {
  /** Reports whether the server is reachable, on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now instead of at the next interval. */
  checkConnection(): void;
}

export function createConnectivityMonitor(apiUrl: string): ConnectivityMonitor {
  return {
    subscribe(listener) {
      // By default NetInfo probes a third party's server.
      configure({
        reachabilityUrl: `${apiUrl}/health/live`,
        // A 5xx from the proxy is a server error, which must not read as being offline.
        reachabilityTest: async ({ status }) => status === 204 || status >= 500,
        useNativeReachability: false,
      });
      return addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable !== null) listener(isInternetReachable);
      });
    },
    checkConnection: () => void refresh(),
  };
}
