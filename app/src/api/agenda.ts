import { generatedApi } from './generated';

const AGENDA_TAGS = ['Event', 'Application', 'Project', 'Booking'] as const;

const agendaApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAgenda: { providesTags: AGENDA_TAGS },
    getFirstAgendaDate: { providesTags: AGENDA_TAGS },
  },
});

export const {
  useGetAgendaQuery,
  useGetFirstAgendaDateQuery,
  useLazyGetEventCalendarFileQuery,
  useLazyGetProjectCalendarFileQuery,
  useLazyGetBookingCalendarFileQuery,
} = agendaApi;
