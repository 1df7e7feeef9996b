import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../../test-support/factories';
import { pressButton, pressElement, renderApp } from '../../../test-support/renderApp';
import { buildBooking } from '../../../test-support/rentalFactories';

async function renderLists(bookingsByDirection, routes = {}) {
  const app = await renderApp({
    screenName: 'Home',
    params: { screen: 'Activity' },
    routes: {
      'GET /me/bookings': ({ params }) => buildPage(bookingsByDirection[params.direction]),
      ...routes,
    },
  });
  await pressElement('tab', 'Bookings');
  return app;
}

test('approving on a card updates its status', async () => {
  const booking = buildBooking({ owner: VIEWER });
  const approvedBooking = { ...booking, status: 'approved' };
  const { server } = await renderLists(
    { incoming: [booking] },
    { [`POST /bookings/${booking.id}/approve`]: approvedBooking },
  );
  server.routes['GET /me/bookings'] = buildPage([approvedBooking]);

  await pressButton('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a request that no longer fits shows the shortage instead of "Approve"', async () => {
  const shortage = { date: '2027-07-02', availableQuantity: 1 };

  await renderLists({ incoming: [buildBooking({ owner: VIEWER, shortage })] });

  expect(screen.getByText('Only 1 unit left on July 2, 2027.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('an outgoing card names the dates and the owner', async () => {
  await renderLists({ outgoing: [buildBooking({ renter: VIEWER })] });

  await pressButton('Outgoing');

  expect(screen.getByText('July 1 – 3, 2027 · Olena K.')).toBeOnTheScreen();
});

test('only a booking with a pending review offers "Leave a review"', async () => {
  const incoming = [
    buildBooking({ owner: VIEWER, status: 'returned' }),
    buildBooking({ owner: VIEWER, status: 'returned' }),
  ];

  await renderLists(
    { incoming },
    { 'GET /me/pending-reviews': buildPage([{ engagementId: incoming[0].id }]) },
  );

  expect(await screen.findAllByText('Leave a review')).toHaveLength(1);
});

test('a listed booking opens offline', async () => {
  const { setOnline } = await renderLists({ incoming: [buildBooking({ owner: VIEWER })] });
  await setOnline(false);

  await pressButton(/Three-person tent/);

  expect(screen.getByText('₴100 × 2 units × 3 days')).toBeOnTheScreen();
});

test('the empty incoming list leads to the equipment editor', async () => {
  await renderLists({});

  await pressButton('Add equipment');

  expect(screen.getByRole('heading', { name: 'New equipment' })).toBeOnTheScreen();
});
