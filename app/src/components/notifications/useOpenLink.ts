import {
  getStateFromPath,
  LinkingContext,
  StackActions,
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
    // `navigate` would replace the parameters of a current screen that has the same name.
    if (route) navigation.dispatch(StackActions.push(route.name, route.params));
  };
}
