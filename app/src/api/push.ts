import type { AppServices } from '../services/AppServices';
import type { PushPermission } from '../services/pushService';
import { generatedApi } from './generated';

/** The permission is a query, so that all screens share it and the foreground refetches it. */
const pushApi = generatedApi.enhanceEndpoints({ addTagTypes: ['PushPermission'] }).injectEndpoints({
  endpoints: (builder) => ({
    getPushPermission: builder.query<PushPermission, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as AppServices).pushService.getPermission(),
      }),
      providesTags: ['PushPermission'],
    }),
    requestPushPermission: builder.mutation<PushPermission, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as AppServices).pushService.requestPermission(),
      }),
      invalidatesTags: ['PushPermission'],
    }),
  }),
});

export const {
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
  useRegisterDeviceMutation,
} = pushApi;
