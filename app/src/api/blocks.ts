import { generatedApi } from './generated';
import { invalidateTags, TAG_TYPES } from './tags';

const blocksApi = generatedApi.enhanceEndpoints({
  // A block changes what every list and detail shows.
  endpoints: { blockUser: invalidateTags(...TAG_TYPES), unblockUser: invalidateTags(...TAG_TYPES) },
});

export const { useBlockUserMutation, useUnblockUserMutation } = blocksApi;
