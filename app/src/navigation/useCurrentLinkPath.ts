import { getPathFromState, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { linking } from './linking';

const LINKED_ROUTE_NAMES = Object.keys(linking.config?.screens ?? {});

/** Returns the link path of the screen above Home, if one is open and has a link. */
export function useCurrentLinkPath(): string | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = navigation.getState()?.routes.at(-1);
    if (!route || route.name === 'Home' || !LINKED_ROUTE_NAMES.includes(route.name))
      return undefined;
    const routes = [{ name: route.name, params: route.params }];
    return getPathFromState({ routes }, linking.config).replace(/^\/|\?.*/g, '');
  });
}
