import { getPathFromState, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { linking } from './linking';
import { marketplaceRoutes } from './routes';

const SUBJECT_ROUTE_NAMES = Object.entries(marketplaceRoutes)
  .filter(([, { path }]) => path?.includes(':'))
  .map(([name]) => name);

/** Returns the link path of the current screen if it shows one resource, such as `orders/ID`. */
export function useCurrentSubjectPath(): string | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = navigation.getState()?.routes.at(-1);
    if (!route || !SUBJECT_ROUTE_NAMES.includes(route.name)) return undefined;
    const routes = [{ name: route.name, params: route.params }];
    return getPathFromState({ routes }, linking.config).replace(/^\/|\?.*/g, '');
  });
}
