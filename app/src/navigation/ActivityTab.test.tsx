import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../test-support/factories';
import { buildNotification } from '../../test-support/notificationFactories';
import { pressTabBarItem, renderApp } from '../../test-support/renderApp';

const COUNTS_ROUTE = 'GET /me/action-counts';
const ZERO_COUNTS = { orders: 0, offers: 0, applications: 0, projects: 0, bookings: 0 };

async function openOrdersTab({ roles = VIEWER.roles, counts = {} }) {
  const app = await renderApp({
    account: { ...VIEWER, roles },
    routes: { [COUNTS_ROUTE]: { ...ZERO_COUNTS, ...counts } },
  });
  await pressTabBarItem(/^Orders/);
  return app;
}

test.each([
  [['client'], 'My orders'],
  [['client', 'performer'], 'Offers'],
  [['client', 'rental'], 'Bookings'],
  [['client', 'performer', 'rental'], 'My orders'],
])('with the roles %j the tab starts on "%s"', async (roles, expectedSegment) => {
  await openOrdersTab({ roles });

  expect(screen.getByRole('tab', { name: expectedSegment })).toBeSelected();
});

test('the tab starts on the list that awaits an action', async () => {
  await openOrdersTab({ roles: ['client', 'rental'], counts: { applications: 2 } });

  expect(screen.getByRole('button', { name: 'Applications · 2' })).toBeSelected();
});

test('a list stays selected after its last action is done', async () => {
  const { server, receiveSocketEvent } = await openOrdersTab({ counts: { bookings: 1 } });
  server.routes[COUNTS_ROUTE] = ZERO_COUNTS;

  await receiveSocketEvent('notification:new', buildNotification({ kind: 'booking_cancelled' }));

  expect(screen.getByRole('button', { name: 'Incoming' })).toBeSelected();
});
