import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { VIEWER } from '../../test-support/factories';
import { buildService } from '../../test-support/listingFactories';
import { flushUpdates, pressButton, renderApp } from '../../test-support/renderApp';
import { startSession } from '../store/session';

const OWN_SERVICE = buildService({ title: 'Own service', owner: VIEWER });
const LINKED_SERVICE = buildService({ title: 'Linked service' });
const ROUTES = {
  [`GET /services/${OWN_SERVICE.id}`]: OWN_SERVICE,
  [`GET /services/${LINKED_SERVICE.id}`]: LINKED_SERVICE,
};

function renderOwnService() {
  return renderApp({
    screenName: 'ServiceDetail',
    params: { serviceId: OWN_SERVICE.id },
    routes: ROUTES,
  });
}

async function receiveLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => listener({ url: `sprava://${path}` }));
  await flushUpdates();
}

/** Submits the service editor, and returns a function that delivers the response. */
async function startSlowSave() {
  const response = Promise.withResolvers();
  const { server } = await renderOwnService();
  server.routes[`PATCH /services/${OWN_SERVICE.id}`] = () => response.promise;
  await pressButton(/^Edit/);
  await pressButton('Save');

  return async function finishSave() {
    response.resolve(OWN_SERVICE);
    await flushUpdates();
  };
}

test('a link to another resource of the same kind opens above the current screen', async () => {
  await renderOwnService();
  await receiveLink(`services/${LINKED_SERVICE.id}`);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Own service' })).toBeOnTheScreen();
});

test('opening a tab from a stacked screen adds no second Home', async () => {
  await renderApp({ screenName: 'SavedSearches' });

  await pressButton(/Discover/);

  expect(screen.getAllByTestId('tab-bar', { includeHiddenElements: true })).toHaveLength(1);
});

test('a link that arrives before sign-in opens above Home', async () => {
  // React Navigation logs the unhandled action in development.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { store } = await renderApp({ account: null, routes: { ...ROUTES, 'GET /me': VIEWER } });
  await receiveLink(`services/${LINKED_SERVICE.id}`);
  await act(() => store.dispatch(startSession({ token: 'token', user: VIEWER })));
  await flushUpdates();

  await pressButton('Back');

  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
});

test('a save that finishes after its editor was closed closes no other screen', async () => {
  const finishSave = await startSlowSave();
  await pressButton('Close');

  await finishSave();

  expect(screen.getByRole('heading', { name: 'Own service' })).toBeOnTheScreen();
});

test('a save that finishes below a linked screen leaves that screen open', async () => {
  const finishSave = await startSlowSave();
  await receiveLink(`services/${LINKED_SERVICE.id}`);

  await finishSave();

  expect(screen.getByRole('heading', { name: 'Linked service' })).toBeOnTheScreen();
});
