import { generatedApi } from './generated';

const accountDeletionApi = generatedApi.enhanceEndpoints({
  // An outdated summary could understate what a deletion ends.
  endpoints: { getDeletionSummary: { keepUnusedDataFor: 0 } },
});

export const { useGetDeletionSummaryQuery, useDeleteAccountMutation } = accountDeletionApi;
