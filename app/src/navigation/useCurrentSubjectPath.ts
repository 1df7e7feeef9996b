import { getPathFromState, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { linking } from './linking';
import { getResourceId } from './routes';

/** Returns the link path of the current screen if it shows one resource, such as `orders/ID`. */
export function useCurrentSubjectPath(): string | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = navigation.getState()?.routes.at(-1);
    if (!route || !getResourceId(route)) return undefined;
    const routes = [{ name: route.name, params: route.params }];
    return getPathFromState({ routes }, linking.config).replace(/^\/|\?.*/g, '');
  });
}
