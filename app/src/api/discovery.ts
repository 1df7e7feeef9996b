import {
  type FavoritePage,
  generatedApi,
  type ListingType,
  type SavedSearchCreateRequest,
  type SearchEventsApiArg,
  type SearchServicesApiArg,
} from './generated';
import { definePagedQuery } from './pagination';
import type { Tag } from './tags';

/** A listing of any type; `listingType` narrows it. */
export type Listing = FavoritePage['items'][number];
export type SortOrder = NonNullable<(SearchServicesApiArg | SearchEventsApiArg)['sort']>;

/** The criteria that a saved search stores, and the parameters that only a list takes. */
export type ListingSearch = SavedSearchCreateRequest & { sort?: SortOrder; ownerId?: string };

const LISTING_URLS: Record<ListingType, string> = {
  service: '/services',
  order: '/orders',
  event: '/events',
  equipment: '/equipment',
};

export const LISTING_TAGS: Record<ListingType, Tag> = {
  service: 'Service',
  order: 'Order',
  event: 'Event',
  equipment: 'Equipment',
};

const discoveryApi = generatedApi.injectEndpoints({
  endpoints: (builder) => ({
    listings: definePagedQuery<Listing, ListingSearch>(builder, {
      buildRequest: ({ listingType, ...params }) => ({ url: LISTING_URLS[listingType], params }),
      providesTags: (_result, _error, { listingType }) => [LISTING_TAGS[listingType]],
    }),
  }),
});

export const { useListingsInfiniteQuery } = discoveryApi;
