import { act, screen, userEvent } from '@testing-library/react-native';

import { DEBOUNCE_MILLISECONDS } from '../src/screens/discover/useDiscoverState';
import { buildPage } from './factories';
import { fillField, flushUpdates, renderApp } from './renderApp';

/** Renders the Discover tab with the tab parameters `params`. Its lists are empty by default. */
export function renderDiscover(routes = {}, params?) {
  return renderApp({
    screenName: 'Home',
    params: { screen: 'Discover', params },
    routes: {
      'GET /services': buildPage(),
      'GET /orders': buildPage(),
      'GET /events': buildPage(),
      'GET /equipment': buildPage(),
      'GET /me/favorite-ids': { listingIds: [] },
      'GET /me/saved-searches': buildPage(),
      ...routes,
    },
  });
}

/** The segments precede the tab bar, which also has a tab named "Orders". */
export async function selectSegment(name) {
  await userEvent.press(screen.getAllByRole('tab', { name })[0]);
  await flushUpdates();
}

export async function waitForDebounce() {
  await act(() => jest.advanceTimersByTimeAsync(DEBOUNCE_MILLISECONDS));
  await flushUpdates();
}

export function enterQuery(text) {
  return fillField(/^Search \w+$/, text);
}

/** Returns the parameters of the latest request to `route`, without its cursor. */
export function getLastSearch(server, route) {
  return { ...server.getRequests(route).at(-1).params, cursor: undefined };
}
