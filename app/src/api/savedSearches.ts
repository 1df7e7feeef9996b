import { generatedApi, type SavedSearchResponse } from './generated';
import { definePagedQuery, getPageItems } from './pagination';
import { invalidateTags } from './tags';

// One page holds all of a user's saved searches, so that Discover can look its search up in them.
const PAGE_SIZE = 100;

const savedSearchListApi = generatedApi.injectEndpoints({
  endpoints: (builder) => ({
    savedSearches: definePagedQuery<SavedSearchResponse>(builder, {
      buildRequest: () => ({ url: '/me/saved-searches', params: { limit: PAGE_SIZE } }),
      providesTags: ['SavedSearch'],
    }),
  }),
});

function setCachedActive(savedSearchId: string, active: boolean) {
  return savedSearchListApi.util.updateQueryData('savedSearches', undefined, (pages) => {
    const savedSearch = getPageItems(pages).find(({ id }) => id === savedSearchId);
    if (savedSearch) savedSearch.active = active;
  });
}

const savedSearchesApi = savedSearchListApi.enhanceEndpoints({
  endpoints: {
    createSavedSearch: invalidateTags('SavedSearch'),
    deleteSavedSearch: invalidateTags('SavedSearch'),
    updateSavedSearch: {
      ...invalidateTags('SavedSearch'),
      onQueryStarted(
        { savedSearchId, savedSearchUpdateRequest: { active } },
        { dispatch, queryFulfilled },
      ) {
        dispatch(setCachedActive(savedSearchId, active));
        queryFulfilled.catch(() => dispatch(setCachedActive(savedSearchId, !active)));
      },
    },
  },
});

export const {
  useSavedSearchesInfiniteQuery,
  useCreateSavedSearchMutation,
  useUpdateSavedSearchMutation,
  useDeleteSavedSearchMutation,
} = savedSearchesApi;
