import { screen } from '@testing-library/react-native';

import { buildPlan } from '../../../../test-support/eventFactories';
import { buildUser, VIEWER } from '../../../../test-support/factories';
import { buildEvent } from '../../../../test-support/listingFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';
import { buildBooking } from '../../../../test-support/rentalFactories';

const STARTED_RENTAL = { status: 'approved', startDate: '2027-05-10', endDate: '2027-05-12' };

function renderBooking(booking, { routes, services } = {}) {
  return renderApp({
    screenName: 'BookingDetail',
    params: { bookingId: booking.id },
    routes: { [`GET /bookings/${booking.id}`]: booking, ...routes },
    services,
  });
}

test.each([
  ['Requested', { startDate: '2027-05-10' }],
  ['Not answered', { startDate: '2027-05-09' }],
  ['Not answered', { status: 'declined', isExpired: true }],
  ['Declined', { status: 'declined' }],
  ['Approved', { status: 'approved', startDate: '2027-05-11' }],
  ['In use', STARTED_RENTAL],
  ['Due back today', { status: 'approved', startDate: '2027-05-08', endDate: '2027-05-10' }],
  ['Overdue', { status: 'approved', startDate: '2027-05-08', endDate: '2027-05-09' }],
  ['Returned', { status: 'returned' }],
  ['Cancelled', { status: 'cancelled' }],
])('the status reads "%s" for %j', async (expectedStatus, fields) => {
  await renderBooking(buildBooking({ renter: VIEWER, ...fields }));

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test.each([
  ['Decline', 'decline', {}],
  ['Mark returned', 'return', STARTED_RENTAL],
])('"%s" is sent after a confirmation', async (buttonName, action, fields) => {
  const booking = buildBooking({ owner: VIEWER, ...fields });
  const { server } = await renderBooking(booking);

  await pressButton(buttonName);
  await pressButton(buttonName);

  expect(server.getRequests(`POST /bookings/${booking.id}/${action}`)).toHaveLength(1);
});

test.each([
  ['the renter of a request', 'Approve', { renter: VIEWER }],
  ['the renter of a started rental', 'Mark returned', { renter: VIEWER, ...STARTED_RENTAL }],
  ['the owner before the start date', 'Mark returned', { owner: VIEWER, status: 'approved' }],
  [
    'the other party of a deleted user',
    'Message',
    { owner: VIEWER, renter: buildUser({ isDeleted: true }) },
  ],
])('%s has no "%s" button', async (_viewer, buttonName, fields) => {
  await renderBooking(buildBooking(fields));

  await screen.findByText('Request sent');

  expect(screen.queryByRole('button', { name: buttonName })).not.toBeOnTheScreen();
});

test('the renter cancels a request without a reason', async () => {
  const booking = buildBooking({ renter: VIEWER });
  const { server } = await renderBooking(booking);

  await pressButton('More actions');
  await pressButton('Cancel request');
  await pressButton('Cancel request');

  expect(server.getRequests(`POST /bookings/${booking.id}/cancel`)[0].body).toEqual({});
});

test.each([
  ['the renter cancels a future booking', { renter: VIEWER, status: 'approved' }],
  ['the owner cancels a started rental', { owner: VIEWER, ...STARTED_RENTAL }],
])('%s with a reason', async (_title, fields) => {
  const booking = buildBooking(fields);
  const { server } = await renderBooking(booking);

  await pressButton('More actions');
  await pressButton('Cancel booking');
  await fillField('Reason', 'The trip is off');
  await pressButton('Cancel booking');

  expect(server.getRequests(`POST /bookings/${booking.id}/cancel`)[0].body).toEqual({
    reason: 'The trip is off',
  });
});

test('the renter cannot cancel a started rental', async () => {
  await renderBooking(buildBooking({ renter: VIEWER, ...STARTED_RENTAL }));

  await pressButton('More actions');

  expect(screen.queryByText('Cancel booking')).not.toBeOnTheScreen();
});

test('a cancelled booking shows who cancelled and why', async () => {
  const owner = buildUser();
  await renderBooking(
    buildBooking({
      owner,
      renter: VIEWER,
      status: 'cancelled',
      cancelledById: owner.id,
      cancelReason: 'A pole broke',
    }),
  );

  expect(await screen.findByText('Cancelled by the owner')).toBeOnTheScreen();
  expect(screen.getByText(/A pole broke/)).toBeOnTheScreen();
});

test('"Add to calendar" shares the calendar file of an approved booking', async () => {
  const booking = buildBooking({ renter: VIEWER, status: 'approved' });
  const file = { fileName: 'booking.ics', content: 'BEGIN:VCALENDAR' };
  const sharedFiles = [];
  await renderBooking(booking, {
    routes: { [`GET /bookings/${booking.id}/calendar-file`]: file },
    services: { fileSharer: { shareTextFile: async (sharedFile) => sharedFiles.push(sharedFile) } },
  });

  await pressButton('More actions');
  await pressButton('Add to calendar');

  expect(sharedFiles).toMatchObject([file]);
});

test('a booking for an event opens its plan with one press', async () => {
  const event = buildEvent({ owner: VIEWER });
  await renderBooking(buildBooking({ renter: VIEWER, eventId: event.id }), {
    routes: { [`GET /events/${event.id}/plan`]: buildPlan({ event }) },
  });

  await pressButton('Open event plan');

  expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
});
