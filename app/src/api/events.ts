import { type EventResponse, generatedApi } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const eventsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getEvent: { providesTags: ['Event', 'Application'] },
      getEventPlan: {
        providesTags: ['Event', 'Application', 'Order', 'Offer', 'Project', 'Booking'],
      },
      createEvent: invalidateTags('Event'),
      updateEvent: invalidateTags('Event', 'Conversation'),
      cancelEvent: invalidateTags('Event', 'Application'),
      deleteEvent: invalidateTags('Event', 'Application', 'Conversation', 'Order', 'Booking'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownEvents: definePagedQuery<EventResponse>(builder, {
        buildRequest: () => ({ url: '/me/events' }),
        providesTags: ['Event', 'Application'],
      }),
      eventsAwaitingDecision: definePagedQuery<EventResponse>(builder, {
        buildRequest: () => ({ url: '/me/events/awaiting-decision' }),
        providesTags: ['Event', 'Application'],
      }),
    }),
  });

export const {
  useOwnEventsInfiniteQuery,
  useEventsAwaitingDecisionInfiniteQuery,
  useGetEventQuery,
  useGetEventPlanQuery,
  useLazyGetEventPlanQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useDeleteEventMutation,
} = eventsApi;
