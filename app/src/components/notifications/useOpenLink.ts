import {
  CommonActions,
  getStateFromPath,
  LinkingContext,
  useNavigation,
} from '@react-navigation/native';
import { use } from 'react';

import { LINK_PREFIX } from '../../api/links';

/** Returns a function that opens a `sprava://` link, or its path, above the current screen. */
export function useOpenLink() {
  const navigation = useNavigation();
  const { options } = use(LinkingContext);

  return function openLink(link: string): void {
    const route = getStateFromPath(link.replace(LINK_PREFIX, ''), options?.config)?.routes.at(-1);
    if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
  };
}
