import { getPathFromState, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { linking } from './linking';

/** Returns the link path of the screen above Home, if one is open and has a link. */
export function useCurrentLinkPath(): string | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = navigation.getState()?.routes.at(-1);
    if (!route || route.name === 'Home' || !linking.config?.screens[route.name]) return undefined;
    return getPathFromState({ routes: [route] }, linking.config).split('?')[0];
  });
}
