import type { TypedMutationOnQueryStarted } from '@reduxjs/toolkit/query';

import type { BaseQuery } from './baseApi';
import { type Listing, LISTING_TAGS } from './discovery';
import { getErrorCode } from './errors';
import { type AddFavoriteApiArg, generatedApi } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

// Every card subscribes to the ids, so a mount refetches them only above this age.
const MAX_IDS_AGE_SECONDS = 60;

function setCachedFavorite(listingId: string, isFavorite: boolean) {
  return generatedApi.util.updateQueryData('listFavoriteIds', undefined, ({ listingIds }) => {
    const otherIds = listingIds.filter((id) => id !== listingId);
    return { listingIds: isFavorite ? [...otherIds, listingId] : otherIds };
  });
}

function createOptimisticUpdate(
  isFavorite: boolean,
): TypedMutationOnQueryStarted<unknown, AddFavoriteApiArg, BaseQuery, 'api'> {
  return ({ listingId }, { dispatch, queryFulfilled }) => {
    dispatch(setCachedFavorite(listingId, isFavorite));
    queryFulfilled.then(
      // A fetch of the ids that began before the request may have overwritten the first patch.
      () => dispatch(setCachedFavorite(listingId, isFavorite)),
      ({ error }) => {
        if (getErrorCode(error) === 'session_changed') return;
        // The patch's own `undo` would also revert other listings that were toggled meanwhile.
        dispatch(setCachedFavorite(listingId, !isFavorite));
      },
    );
  };
}

const favoritesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      addFavorite: { ...invalidateTags('Favorite'), onQueryStarted: createOptimisticUpdate(true) },
      removeFavorite: {
        ...invalidateTags('Favorite'),
        onQueryStarted: createOptimisticUpdate(false),
      },
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      favorites: definePagedQuery<Listing>(builder, {
        buildRequest: () => ({ url: '/me/favorites' }),
        providesTags: ['Favorite', ...Object.values(LISTING_TAGS)],
      }),
    }),
  });

export const { useFavoritesInfiniteQuery, useAddFavoriteMutation, useRemoveFavoriteMutation } =
  favoritesApi;

/** Re-renders its component only when the result for `listingId` changes. */
export function useIsFavorite(listingId: string): boolean {
  return favoritesApi.useListFavoriteIdsQuery(undefined, {
    refetchOnMountOrArgChange: MAX_IDS_AGE_SECONDS,
    selectFromResult: ({ data }) => ({ isFavorite: data?.listingIds.includes(listingId) ?? false }),
  }).isFavorite;
}
