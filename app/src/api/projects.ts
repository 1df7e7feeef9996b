import { generatedApi, type ProjectResponse } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const projectsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getProject: { providesTags: ['Project'] },
      markProjectDone: invalidateTags('Project', 'Offer'),
      reopenProject: invalidateTags('Project', 'Offer'),
      confirmProject: invalidateTags('Project', 'Offer', 'Order'),
      cancelProject: invalidateTags('Project', 'Offer', 'Order'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownProjects: definePagedQuery<ProjectResponse>(builder, {
        buildRequest: () => ({ url: '/me/projects' }),
        providesTags: ['Project'],
      }),
    }),
  });

export const {
  useOwnProjectsInfiniteQuery,
  useGetProjectQuery,
  useMarkProjectDoneMutation,
  useReopenProjectMutation,
  useConfirmProjectMutation,
  useCancelProjectMutation,
} = projectsApi;
