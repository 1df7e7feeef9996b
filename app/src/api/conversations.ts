import { type ConversationResponse, generatedApi } from './generated';
import { definePagedQuery } from './pagination';

export const conversationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getConversation: { providesTags: ['Conversation'] },
      getUnreadMessageCount: { providesTags: ['Conversation'] },
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      conversations: definePagedQuery<ConversationResponse>(builder, {
        buildRequest: () => ({ url: '/conversations' }),
        providesTags: ['Conversation'],
      }),
    }),
  });

export const {
  useConversationsInfiniteQuery,
  useGetConversationQuery,
  useGetUnreadMessageCountQuery,
  useOpenConversationMutation,
} = conversationsApi;
