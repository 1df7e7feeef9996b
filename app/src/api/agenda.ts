import { generatedApi } from './generated';

const agendaApi = generatedApi.enhanceEndpoints({
  endpoints: { getAgenda: { providesTags: ['Event', 'Application', 'Project', 'Booking'] } },
});

export const {
  useGetAgendaQuery,
  useLazyGetEventCalendarFileQuery,
  useLazyGetProjectCalendarFileQuery,
  useLazyGetBookingCalendarFileQuery,
} = agendaApi;
