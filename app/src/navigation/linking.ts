import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '../api/links';
import type { RootParams } from '../screens/routes';
import { marketplaceRoutes } from './routes';

const pathsByRouteName = Object.fromEntries(
  Object.entries(marketplaceRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

export const linking: LinkingOptions<RootParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A linked screen opens above Home, so that its back button has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Discover: {
            path: 'discover',
            parse: {
              priceMin: Number,
              priceMax: Number,
              isOpportunity: (text: string) => text === 'true',
            },
          },
          Activity: 'activity',
          Messages: 'messages',
          Profile: 'profile',
        },
      },
      ...pathsByRouteName,
    },
  },
};
