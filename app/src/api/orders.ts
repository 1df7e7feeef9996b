import { generatedApi, type OrderResponse } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const ordersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getOrder: { providesTags: ['Order'] },
      createOrder: invalidateTags('Order'),
      publishOrder: invalidateTags('Order'),
      declineOrder: invalidateTags('Order'),
      updateOrder: invalidateTags('Order', 'Offer'),
      closeOrder: invalidateTags('Order', 'Offer'),
      deleteOrder: invalidateTags('Order', 'Offer', 'Project', 'Conversation'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownOrders: definePagedQuery<OrderResponse>(builder, {
        buildRequest: () => ({ url: '/me/orders' }),
        providesTags: ['Order'],
      }),
      receivedOrders: definePagedQuery<OrderResponse>(builder, {
        buildRequest: () => ({ url: '/me/received-orders' }),
        providesTags: ['Order'],
      }),
    }),
  });

export const {
  useOwnOrdersInfiniteQuery,
  useReceivedOrdersInfiniteQuery,
  useGetOrderQuery,
  useCreateOrderMutation,
  usePublishOrderMutation,
  useDeclineOrderMutation,
  useUpdateOrderMutation,
  useCloseOrderMutation,
  useDeleteOrderMutation,
} = ordersApi;
