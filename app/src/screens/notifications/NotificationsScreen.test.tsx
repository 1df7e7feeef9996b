import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../../test-support/factories';
import { buildNotification } from '../../../test-support/notificationFactories';
import { buildProject } from '../../../test-support/orderFactories';
import { pressButton, renderApp } from '../../../test-support/renderApp';

function renderNotifications(notifications, routes = {}) {
  return renderApp({
    screenName: 'Notifications',
    routes: {
      ...buildInboxRoutes(notifications),
      'POST /notifications/mark-read': { unreadCount: 0 },
      ...routes,
    },
  });
}

function buildInboxRoutes(notifications) {
  const unreadCount = notifications.filter(({ isRead }) => !isRead).length;
  return {
    'GET /notifications': buildPage(notifications),
    'GET /notifications/unread-count': { unreadCount },
  };
}

test('each of Today and Earlier has one heading', async () => {
  const createdAt = Date.UTC(2027, 4, 1);
  await renderNotifications([
    buildNotification(),
    buildNotification(),
    buildNotification({ createdAt }),
    buildNotification({ createdAt }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /Today|Earlier/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Earlier']);
});

test('an earlier notification shows its day and month', async () => {
  await renderNotifications([buildNotification({ createdAt: Date.UTC(2027, 3, 20, 12) })]);

  expect(await screen.findByText('· Apr 20')).toBeOnTheScreen();
});

test('only an unread notification has the dot', async () => {
  await renderNotifications([buildNotification(), buildNotification({ isRead: true })]);

  expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
});

test('a notification of an unknown kind is listed', async () => {
  await renderNotifications([buildNotification({ kind: 'future_kind', title: 'Something new' })]);

  expect(await screen.findByText('Something new')).toBeOnTheScreen();
});

test('a press opens the subject', async () => {
  const project = buildProject({ client: VIEWER });
  await renderNotifications([buildNotification({ link: `sprava://projects/${project.id}` })], {
    [`GET /projects/${project.id}`]: project,
  });

  await pressButton(/New offer/);

  expect(await screen.findByText('Agreed price')).toBeOnTheScreen();
});

test('a press marks the notification as read', async () => {
  const notification = buildNotification();
  const { server } = await renderNotifications([notification]);

  await pressButton(/New offer/);

  expect(server.getRequests('POST /notifications/mark-read')[0].body).toEqual({
    ids: [notification.id],
  });
});

test('"Mark all as read" removes the dots', async () => {
  const notification = buildNotification();
  const { server } = await renderNotifications([notification]);
  Object.assign(server.routes, buildInboxRoutes([{ ...notification, isRead: true }]));

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});

test('a new notification increments the badge of the bell', async () => {
  const notification = buildNotification();
  const { server, receiveSocketEvent } = await renderApp({ routes: buildInboxRoutes([]) });
  Object.assign(server.routes, buildInboxRoutes([notification]));

  await receiveSocketEvent('notification:new', notification);

  expect(await screen.findByRole('button', { name: 'Notifications, 1' })).toBeOnTheScreen();
});

test('an empty list says what will appear', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
