import {
  type ApplicationResponse,
  generatedApi,
  type ListEventApplicationsApiArg,
} from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const applicationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createApplication: invalidateTags('Application'),
      acceptApplication: invalidateTags('Application'),
      rejectApplication: invalidateTags('Application'),
      withdrawApplication: invalidateTags('Application'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownApplications: definePagedQuery<ApplicationResponse>(builder, {
        buildRequest: () => ({ url: '/me/applications' }),
        providesTags: ['Application', 'Event'],
      }),
      eventApplications: definePagedQuery<ApplicationResponse, ListEventApplicationsApiArg>(
        builder,
        {
          buildRequest: ({ eventId, ...params }) => ({
            url: `/events/${eventId}/applications`,
            params,
          }),
          providesTags: ['Application', 'Event'],
        },
      ),
    }),
  });

export const {
  useOwnApplicationsInfiniteQuery,
  useEventApplicationsInfiniteQuery,
  useCreateApplicationMutation,
  useAcceptApplicationMutation,
  useRejectApplicationMutation,
  useWithdrawApplicationMutation,
} = applicationsApi;
