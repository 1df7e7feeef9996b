import { useNavigation } from '@react-navigation/native';

import type { DiscoverTabParams } from './useDiscoverState';

/** Returns a function that closes the screens above Home and selects the Discover tab. */
export function useOpenDiscover() {
  const navigation = useNavigation();
  return function openDiscover(params?: DiscoverTabParams): void {
    navigation.navigate('Home', { screen: 'Discover', params }, { pop: true });
  };
}
