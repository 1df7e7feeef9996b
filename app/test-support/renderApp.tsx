import { act, render, screen, userEvent, within } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createTestDevice } from './testDevice';

/** Renders the whole app on a test device; `screenName` and `params` open a screen above Home. */
export async function renderApp({ screenName, params, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  const parentRoutes = screenName === 'Home' ? [] : [{ name: 'Home' }];
  const initialState = screenName && { routes: [...parentRoutes, { name: screenName, params }] };

  await render(
    <AppProviders services={device.services} store={device.store}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  await flushUpdates();
  return {
    ...device,
    async receiveSocketEvent(eventName, payload) {
      await act(() => device.services.socket.receiveEvent(eventName, payload));
      await flushUpdates();
    },
    setOnline: (isOnline) => act(() => device.services.connectivityMonitor.setOnline(isOnline)),
  };
}

/** Lets pending responses arrive and their batched store updates render. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

export async function pressElement(role, name, scope = screen) {
  await userEvent.press(await scope.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressElement('button', name);
}

export function pressTabBarItem(name) {
  return pressElement('tab', name, within(screen.getByTestId('tab-bar')));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}
