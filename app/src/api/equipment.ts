import { type DowntimeResponse, type EquipmentResponse, generatedApi } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const equipmentApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getEquipment: { providesTags: ['Equipment'] },
      getAvailability: {
        providesTags: ['Equipment', 'Booking'],
        // The range starts today, so a cache key with the dates would miss on the next day.
        serializeQueryArgs: ({ queryArgs: { equipmentId } }) => ({ equipmentId }),
      },
      createEquipment: invalidateTags('Equipment'),
      updateEquipment: invalidateTags('Equipment', 'Booking'),
      deleteEquipment: invalidateTags('Equipment', 'Booking', 'Conversation'),
      createDowntime: invalidateTags('Equipment', 'Booking'),
      deleteDowntime: invalidateTags('Equipment', 'Booking'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownEquipment: definePagedQuery<EquipmentResponse>(builder, {
        buildRequest: () => ({ url: '/me/equipment' }),
        providesTags: ['Equipment'],
      }),
      downtimes: definePagedQuery<DowntimeResponse, { equipmentId: string }>(builder, {
        buildRequest: ({ equipmentId }) => ({ url: `/equipment/${equipmentId}/downtimes` }),
        providesTags: ['Equipment'],
      }),
    }),
  });

export const {
  useOwnEquipmentInfiniteQuery,
  useDowntimesInfiniteQuery,
  useGetEquipmentQuery,
  useGetAvailabilityQuery,
  useCreateEquipmentMutation,
  useUpdateEquipmentMutation,
  useDeleteEquipmentMutation,
  useCreateDowntimeMutation,
  useDeleteDowntimeMutation,
} = equipmentApi;
