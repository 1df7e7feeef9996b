import { generatedApi, type ListOrderOffersApiArg, type OfferResponse } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const offersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getOffer: { providesTags: ['Offer'] },
      createOffer: invalidateTags('Offer', 'Order'),
      updateOffer: invalidateTags('Offer'),
      withdrawOffer: invalidateTags('Offer', 'Order'),
      declineOffer: invalidateTags('Offer', 'Order'),
      acceptOffer: invalidateTags('Offer', 'Order', 'Project'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownOffers: definePagedQuery<OfferResponse>(builder, {
        buildRequest: () => ({ url: '/me/offers' }),
        providesTags: ['Offer'],
      }),
      orderOffers: definePagedQuery<OfferResponse, ListOrderOffersApiArg>(builder, {
        buildRequest: ({ orderId, ...params }) => ({ url: `/orders/${orderId}/offers`, params }),
        providesTags: ['Offer'],
      }),
    }),
  });

export const {
  useOwnOffersInfiniteQuery,
  useOrderOffersInfiniteQuery,
  useGetOfferQuery,
  useCreateOfferMutation,
  useUpdateOfferMutation,
  useWithdrawOfferMutation,
  useDeclineOfferMutation,
  useAcceptOfferMutation,
} = offersApi;
