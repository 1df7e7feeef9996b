import { generatedApi } from './generated';
import { invalidateTags } from './tags';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account', 'Project', 'Booking', 'Review'] },
    updateAccount: invalidateTags(
      'Profile',
      'Service',
      'Order',
      'Event',
      'Equipment',
      'Notification',
    ),
    getActionCounts: {
      providesTags: ['Badge', 'Order', 'Offer', 'Project', 'Booking', 'Application'],
    },
  },
});

export const {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetActionCountsQuery,
} = accountApi;
