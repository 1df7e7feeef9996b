import { type BookingDirection, type BookingResponse, generatedApi } from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

const bookingsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getBooking: { providesTags: ['Booking'] },
      // After a refusal because of a changed price, the form must show the new one.
      createBooking: invalidateTags('Booking', 'Equipment'),
      declineBooking: invalidateTags('Booking'),
      approveBooking: invalidateTags('Booking', 'Equipment'),
      cancelBooking: invalidateTags('Booking', 'Equipment'),
      returnBooking: invalidateTags('Booking', 'Equipment'),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      ownBookings: definePagedQuery<BookingResponse, { direction: BookingDirection }>(builder, {
        buildRequest: (params) => ({ url: '/me/bookings', params }),
        providesTags: ['Booking'],
      }),
    }),
  });

export const {
  useOwnBookingsInfiniteQuery,
  useGetBookingQuery,
  useCreateBookingMutation,
  useApproveBookingMutation,
  useDeclineBookingMutation,
  useCancelBookingMutation,
  useReturnBookingMutation,
} = bookingsApi;
