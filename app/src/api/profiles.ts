import { generatedApi } from './generated';

const profilesApi = generatedApi.enhanceEndpoints({
  endpoints: { getProfile: { providesTags: ['Profile', 'Service', 'Event', 'Equipment'] } },
});

export const { useGetProfileQuery } = profilesApi;
