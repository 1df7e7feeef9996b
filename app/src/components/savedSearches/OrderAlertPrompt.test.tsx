import { render, screen } from '@testing-library/react-native';

import { buildPage } from '../../../test-support/factories';
import { buildSavedSearch, buildService } from '../../../test-support/listingFactories';
import { flushUpdates, pressButton } from '../../../test-support/renderApp';
import { createTestDevice } from '../../../test-support/testDevice';
import { AppProviders } from '../../AppProviders';
import { OrderAlertPrompt } from './OrderAlertPrompt';

const TITLE = 'Hear about new orders first';

async function renderPrompt(savedSearches = []) {
  const { server, services, store } = await createTestDevice({
    routes: {
      'GET /me/saved-searches': buildPage(savedSearches),
      'POST /me/saved-searches': buildSavedSearch(),
    },
  });
  await render(
    <AppProviders services={services} store={store}>
      <OrderAlertPrompt service={buildService({ category: 'music', city: 'Львів' })} />
    </AppProviders>,
  );
  await flushUpdates();
  return server;
}

test('Notify me saves a search for orders in the category and city of the service', async () => {
  const server = await renderPrompt();

  await pressButton('Notify me');

  expect(server.getRequests('POST /me/saved-searches')[0].body).toEqual({
    listingType: 'order',
    category: 'music',
    city: 'Львів',
  });
});

test('Not now hides the prompt', async () => {
  await renderPrompt();

  await pressButton('Not now');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a user with a saved search for orders gets no prompt', async () => {
  await renderPrompt([buildSavedSearch({ listingType: 'order' })]);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a saved search for equipment does not hide the prompt', async () => {
  await renderPrompt([buildSavedSearch({ listingType: 'equipment' })]);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
