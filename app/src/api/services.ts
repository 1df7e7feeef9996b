import { generatedApi, type ServiceResponse } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const servicesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getService: { providesTags: ['Service', 'Review'] },
      createService: invalidateTags('Service'),
      updateService: invalidateTags('Service', 'Favorite'),
      deleteService: invalidateTags('Service', 'Favorite', 'Conversation'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownServices: definePagedQuery<ServiceResponse>(builder, {
        buildRequest: () => ({ url: '/me/services' }),
        providesTags: ['Service'],
      }),
    }),
  });

export const {
  useOwnServicesInfiniteQuery,
  useGetServiceQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useDeleteServiceMutation,
} = servicesApi;
