import { type BlockResponse, generatedApi } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags, TAG_TYPES } from './tags';

const blocksApi = generatedApi
  .enhanceEndpoints({
    // A block changes what every list and detail shows.
    endpoints: {
      blockUser: invalidateTags(...TAG_TYPES),
      unblockUser: invalidateTags(...TAG_TYPES),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      blocks: definePagedQuery<BlockResponse>(builder, {
        buildRequest: () => ({ url: '/me/blocks' }),
        providesTags: ['Block'],
      }),
    }),
  });

export const { useBlocksInfiniteQuery, useBlockUserMutation, useUnblockUserMutation } = blocksApi;
