import type { ListingType } from '../../api/generated';
import type { RouteTable } from '../routes';

export interface DiscoverTabParams {
  listingType: ListingType;
  city?: string;
  startDate?: string;
  endDate?: string;
  eventId?: string;
}

export type DiscoverParams = {
  Favorites: undefined;
  SavedSearches: undefined;
};

export const discoverRoutes: Partial<RouteTable<DiscoverParams>> = {};
