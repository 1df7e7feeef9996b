import { act, screen } from '@testing-library/react-native';

import { VIEWER } from '../../test-support/factories';
import { advanceTime } from '../../test-support/fakeChatServer';
import { renderApp } from '../../test-support/renderApp';
import { eraseLocalData, startSession } from './session';

const MAX_RECONNECT_DELAY_MILLISECONDS = 4500;

/** Disconnects `socket` from the server's side, and answers the next attempt with `refusalCode`. */
async function disconnectFromServer(socket, refusalCode = null) {
  socket.refusalCode = refusalCode;
  await act(() => socket.disconnectFromServer());
  await advanceTime(MAX_RECONNECT_DELAY_MILLISECONDS);
  socket.refusalCode = null;
}

test('connects with the token of the session', async () => {
  const { services } = await renderApp();

  expect(services.socket).toMatchObject({ connected: true, auth: { token: 'token' } });
});

test('does not connect before onboarding', async () => {
  const { services } = await renderApp({ account: { ...VIEWER, isOnboarded: false } });

  expect(services.socket.connected).toBe(false);
});

test('disconnects on sign-out', async () => {
  const { services, store } = await renderApp();

  await act(() => store.dispatch(eraseLocalData()));
  await advanceTime(MAX_RECONNECT_DELAY_MILLISECONDS);

  expect(services.socket.connected).toBe(false);
});

test('reconnects after the server disconnects it', async () => {
  const { services } = await renderApp();

  await disconnectFromServer(services.socket);

  expect(services.socket.connected).toBe(true);
});

test('retries a connection that was refused as service_unavailable', async () => {
  const { services } = await renderApp();
  await disconnectFromServer(services.socket, 'service_unavailable');

  await advanceTime(MAX_RECONNECT_DELAY_MILLISECONDS);

  expect(services.socket.connected).toBe(true);
});

test('a connection that is refused as unauthenticated ends the session', async () => {
  const { services } = await renderApp();

  await disconnectFromServer(services.socket, 'unauthenticated');

  expect(screen.getByRole('button', { name: 'Get a sign-in code' })).toBeOnTheScreen();
});

test('connects with the new token after an expired session', async () => {
  const { services, store } = await renderApp();
  await disconnectFromServer(services.socket, 'unauthenticated');

  await act(() => store.dispatch(startSession({ token: 'new-token', user: VIEWER })));
  await advanceTime();

  expect(services.socket).toMatchObject({ connected: true, auth: { token: 'new-token' } });
});

test('reconnects as soon as the device is online again', async () => {
  const { services, setOnline } = await renderApp();
  await setOnline(false);

  await setOnline(true);

  expect(services.socket.connected).toBe(true);
});

test('a reconnection refetches what a missed notification would have refreshed', async () => {
  const { services, server } = await renderApp();
  await act(() => services.socket.loseConnection());
  server.routes['GET /me/action-counts'] = { ...server.routes['GET /me/action-counts'], orders: 2 };

  await act(() => services.socket.connect());
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Orders, 2' })).toBeOnTheScreen();
});
