import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildUser, VIEWER } from '../../test-support/factories';
import { createFakeSocket } from '../../test-support/fakeSocket';
import { buildNotification, createFakePushService } from '../../test-support/notificationFactories';
import { buildProject } from '../../test-support/orderFactories';
import { flushUpdates, pressButton, renderApp } from '../../test-support/renderApp';
import { baseApi } from '../api/baseApi';
import { signOut, startSession } from '../store/session';

const { onFocus, onFocusLost } = baseApi.internalActions;

const PROJECT = buildProject({ client: VIEWER });
const PROJECT_PATH = `projects/${PROJECT.id}`;
const NOTIFICATION = buildNotification({
  kind: 'project_marked_done',
  title: 'The work is done',
  link: `sprava://${PROJECT_PATH}`,
});

function renderProject({ unreadCount = 0, pushService = createFakePushService() } = {}) {
  return renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: PROJECT.id },
    services: { pushService },
    routes: {
      [`GET /${PROJECT_PATH}`]: PROJECT,
      'GET /notifications/unread-count': { unreadCount },
    },
  });
}

function renderSettings(pushService) {
  return renderApp({
    screenName: 'Settings',
    services: { pushService },
    routes: { [`GET /${PROJECT_PATH}`]: PROJECT },
  });
}

async function dispatchAction(store, action) {
  await act(async () => void (await store.dispatch(action)));
  await flushUpdates();
}

test('a new notification refreshes the open screen', async () => {
  const { server, receiveSocketEvent } = await renderProject();
  server.routes[`GET /${PROJECT_PATH}`] = { ...PROJECT, status: 'done_pending' };

  await receiveSocketEvent('notification:new', NOTIFICATION);

  expect(await screen.findByText('Waiting for you')).toBeOnTheScreen();
});

test.each([
  ['button', 'Notifications, 1', 'GET /notifications/unread-count', { unreadCount: 1 }],
  ['tab', 'Orders, 1', 'GET /me/action-counts', { orders: 1 }],
])('the %s "%s" counts what preceded the first connection', async (role, name, route, counts) => {
  const socket = createFakeSocket();
  socket.refusalCode = 'service_unavailable';
  const { server } = await renderApp({ services: { socket } });
  server.routes[route] = { ...server.routes[route], ...counts };
  socket.refusalCode = null;

  await act(() => socket.connect());
  await flushUpdates();

  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});

describe('read state', () => {
  test('opening a subject marks its notifications as read', async () => {
    const { server } = await renderProject({ unreadCount: 1 });

    expect(server.getRequests('POST /notifications/mark-read')[0].body).toEqual({
      linkPath: PROJECT_PATH,
    });
  });

  test('a notification about the open screen is marked as read on arrival', async () => {
    const { server, receiveSocketEvent } = await renderProject();
    server.routes['GET /notifications/unread-count'] = { unreadCount: 1 };

    await receiveSocketEvent('notification:new', NOTIFICATION);

    expect(server.getRequests('POST /notifications/mark-read')).toHaveLength(1);
  });

  test('a notification that arrives in the background stays unread', async () => {
    const { server, store, receiveSocketEvent } = await renderProject();
    await dispatchAction(store, onFocusLost());
    server.routes['GET /notifications/unread-count'] = { unreadCount: 1 };

    await receiveSocketEvent('notification:new', NOTIFICATION);

    expect(server.getRequests('POST /notifications/mark-read')).toEqual([]);
  });
});

describe('device registration', () => {
  test('a granted permission registers the token', async () => {
    const { server } = await renderSettings(createFakePushService());

    expect(server.getRequests('POST /devices')[0].body).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
  });

  test.each(['denied', 'undetermined'])(
    'the permission "%s" registers nothing',
    async (permission) => {
      const { server } = await renderSettings(createFakePushService(permission));

      expect(server.getRequests('POST /devices')).toEqual([]);
    },
  );

  test('a permission granted from the banner registers the token', async () => {
    const { server } = await renderSettings(createFakePushService('undetermined'));

    await pressButton('Turn on');

    expect(server.getRequests('POST /devices')).toHaveLength(1);
  });

  test('a permission granted in system settings registers on returning to the foreground', async () => {
    const pushService = createFakePushService('denied');
    const { server, store } = await renderSettings(pushService);
    pushService.permission = 'granted';

    await dispatchAction(store, onFocus());

    expect(server.getRequests('POST /devices')).toHaveLength(1);
  });

  test('the next user of the device registers its token', async () => {
    const { server, store } = await renderSettings(createFakePushService());
    await dispatchAction(store, signOut());

    await dispatchAction(
      store,
      startSession({ token: 'next-token', user: { ...VIEWER, ...buildUser() } }),
    );

    expect(server.getRequests('POST /devices').at(-1).headers.Authorization).toBe(
      'Bearer next-token',
    );
  });
});

describe('a received push', () => {
  test('shows a toast that opens its subject', async () => {
    const pushService = createFakePushService();
    await renderSettings(pushService);
    await act(() => pushService.emitPush(NOTIFICATION));

    await userEvent.press(await screen.findByText(/The work is done/));

    expect(await screen.findByText('Agreed price')).toBeOnTheScreen();
  });

  test('shows no toast while its subject is open', async () => {
    const pushService = createFakePushService();
    await renderProject({ pushService });

    await act(() => pushService.emitPush(NOTIFICATION));

    expect(screen.queryByText(/The work is done/)).not.toBeOnTheScreen();
  });
});
