import type { TypedQueryOnQueryStarted } from '@reduxjs/toolkit/query';

import type { BaseQuery } from './baseApi';
import { getErrorCode } from './errors';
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

/** Builds the cache rule of a detail query, whose 404 removes the listing from cached results. */
function removeListingIfMissing<IdName extends string>(idName: IdName) {
  const onQueryStarted: TypedQueryOnQueryStarted<
    unknown,
    Record<IdName, string>,
    BaseQuery,
    'api'
  > = (argument, { dispatch, getState, queryFulfilled }) => {
    queryFulfilled.catch(({ error }) => {
      if (getErrorCode(error) !== 'not_found') return;
      for (const search of discoveryApi.util.selectCachedArgsForQuery(getState(), 'listings')) {
        dispatch(removeCachedListing(search, argument[idName]));
      }
    });
  };
  return { onQueryStarted };
}

function removeCachedListing(search: ListingSearch, listingId: string) {
  return discoveryApi.util.updateQueryData('listings', search, ({ pages }) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== listingId);
  });
}

discoveryApi.enhanceEndpoints({
  endpoints: {
    getService: removeListingIfMissing('serviceId'),
    getOrder: removeListingIfMissing('orderId'),
    getEvent: removeListingIfMissing('eventId'),
    getEquipment: removeListingIfMissing('equipmentId'),
  },
});

export const { useListingsInfiniteQuery } = discoveryApi;
