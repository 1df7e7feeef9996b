import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { createFakePushService } from '../../../test-support/notificationFactories';
import { pressButton, pressElement, renderApp } from '../../../test-support/renderApp';
import { flushStorage } from '../../../test-support/testDevice';

const PREFERENCES = { messages: true, offers: true, bookings: true, events: true, email: true };
const UPDATE_ROUTE = 'PATCH /me/notification-preferences';

function renderSettings({ routes = {}, ...options } = {}) {
  return renderApp({
    screenName: 'Settings',
    routes: { 'GET /me/notification-preferences': PREFERENCES, ...routes },
    ...options,
  });
}

test('selecting a language translates the screen', async () => {
  await renderSettings();

  await pressButton(/Language/);
  await pressElement('radio', 'Українська');

  expect(screen.getByRole('heading', { name: 'Налаштування' })).toBeOnTheScreen();
});

test('a saved role appears in the Roles row', async () => {
  await renderSettings({ account: { ...VIEWER, roles: ['client'] } });

  await pressButton(/Roles/);
  await pressElement('checkbox', /Offer services/);
  await pressButton('Save');

  expect(await screen.findByText('Client, Performer')).toBeOnTheScreen();
});

test('the banner of a denied permission opens system settings', async () => {
  const services = { pushService: createFakePushService('denied'), openSystemSettings: jest.fn() };
  await renderSettings({ services });

  await pressButton('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

describe('notification preferences', () => {
  test.each([
    ['Messages', 'messages'],
    ['Offers and projects', 'offers'],
    ['Bookings', 'bookings'],
    ['Events', 'events'],
    ['Email summary', 'email'],
  ])('the switch "%s" updates only `%s`', async (label, fieldName) => {
    const { server } = await renderSettings();

    await pressElement('switch', label);

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ [fieldName]: false });
  });

  test('a switch changes before the server answers', async () => {
    await renderSettings({ routes: { [UPDATE_ROUTE]: () => new Promise(() => {}) } });

    await pressElement('switch', 'Events');

    expect(screen.getByRole('switch', { name: 'Events' })).not.toBeChecked();
  });

  test('are stored for offline use', async () => {
    await renderSettings();

    await act(flushStorage);

    expect(await AsyncStorage.getItem('persist:cache')).toContain('getNotificationPreferences');
  });

  test('a failed update rolls the switch back', async () => {
    await renderSettings({ routes: { [UPDATE_ROUTE]: buildErrorReply(500) } });

    await pressElement('switch', 'Events');

    expect(screen.getByRole('switch', { name: 'Events' })).toBeChecked();
  });
});

describe('sign-out', () => {
  test('cancelling the confirmation keeps the session', async () => {
    const { services } = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(await services.tokenStorage.loadToken()).toBe('token');
  });

  test('works offline', async () => {
    const { setOnline } = await renderSettings();
    await setOnline(false);

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Get a sign-in code' })).toBeOnTheScreen();
  });
});
