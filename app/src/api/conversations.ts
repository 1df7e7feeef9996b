import { generatedApi } from './generated';

const conversationsApi = generatedApi.enhanceEndpoints({
  endpoints: { getUnreadMessageCount: { providesTags: ['Conversation'] } },
});

export const { useOpenConversationMutation, useGetUnreadMessageCountQuery } = conversationsApi;
