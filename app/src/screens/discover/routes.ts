import type { RouteTable } from '../routes';
import { FavoritesScreen } from './favorites/FavoritesScreen';
import { SavedSearchesScreen } from './savedSearches/SavedSearchesScreen';

export type { DiscoverTabParams } from './useDiscoverState';

export type DiscoverParams = {
  Favorites: undefined;
  SavedSearches: undefined;
};

export const discoverRoutes: RouteTable<DiscoverParams> = {
  Favorites: { component: FavoritesScreen, path: 'favorites' },
  SavedSearches: { component: SavedSearchesScreen, path: 'saved-searches' },
};
