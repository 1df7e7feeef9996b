import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../../test-support/factories';
import { buildService } from '../../../../test-support/listingFactories';
import { flushUpdates, pressButton } from '../../../../test-support/renderApp';
import {
  enterQuery,
  getLastSearch,
  renderDiscover,
  waitForDebounce,
} from '../../../../test-support/renderDiscover';

describe('typing', () => {
  test('a pause in typing sends one request for the whole text', async () => {
    const { server } = await renderDiscover();

    await userEvent.type(screen.getByLabelText('Search services'), 'harp', { skipBlur: true });
    await waitForDebounce();

    const queries = server.getRequests('GET /services').map(({ params }) => params.query);
    expect(queries).toEqual([undefined, 'harp']);
  });

  test('extra spaces are not part of the query', async () => {
    const { server } = await renderDiscover();

    await enterQuery('  harp   player ');

    expect(getLastSearch(server, 'GET /services').query).toBe('harp player');
  });

  test('a slow earlier response does not replace a newer one', async () => {
    const { server } = await renderDiscover();
    const slowResponse = Promise.withResolvers();
    server.routes['GET /services'] = () => slowResponse.promise;
    await enterQuery('harp');
    server.routes['GET /services'] = buildPage([buildService({ title: 'Jazz trio' })]);
    await enterQuery('jazz');

    slowResponse.resolve(buildPage([buildService({ title: 'Harp player' })]));
    await flushUpdates();

    expect(screen.getByText('Jazz trio')).toBeOnTheScreen();
    expect(screen.queryByText('Harp player')).not.toBeOnTheScreen();
  });

  test('Clear search removes the query and keeps the filters', async () => {
    const { server } = await renderDiscover();
    await enterQuery('harp');

    await pressButton('Clear search');

    expect(getLastSearch(server, 'GET /services')).toEqual({ city: 'Київ' });
  });
});

describe('recent searches', () => {
  async function focusEmptyField() {
    await pressButton('Clear search');
    await fireEvent(screen.getByLabelText('Search services'), 'focus');
  }

  test('a press on a recent search repeats it', async () => {
    const { server } = await renderDiscover();
    await enterQuery('harp');
    await focusEmptyField();

    await pressButton('harp');

    expect(getLastSearch(server, 'GET /services').query).toBe('harp');
  });

  test('a repeated search is listed once', async () => {
    await renderDiscover();
    await enterQuery('harp');
    await enterQuery('Harp');

    await focusEmptyField();

    expect(screen.getAllByRole('button', { name: /harp/i })).toHaveLength(1);
  });

  test('Clear erases the recent searches', async () => {
    const { store } = await renderDiscover();
    await enterQuery('harp');
    await focusEmptyField();

    await pressButton('Clear');

    expect(store.getState().recentSearches.queries).toEqual([]);
  });

  test('Cancel returns to the results', async () => {
    await renderDiscover({ 'GET /services': buildPage([buildService()]) });
    await enterQuery('harp');
    await focusEmptyField();

    await pressButton('Cancel');

    expect(screen.getByText('Wedding photography')).toBeVisible();
  });
});
