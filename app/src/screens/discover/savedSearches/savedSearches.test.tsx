import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../../test-support/factories';
import { NETWORK_FAILURE } from '../../../../test-support/fakeServer';
import { buildSavedSearch, buildService } from '../../../../test-support/listingFactories';
import { pressButton, pressElement, renderApp } from '../../../../test-support/renderApp';
import { enterQuery, getLastSearch, renderDiscover } from '../../../../test-support/renderDiscover';

describe('saving in Discover', () => {
  test('Save sends the query with its filters', async () => {
    const { server } = await renderDiscover({ 'POST /me/saved-searches': buildSavedSearch() });
    await enterQuery('harp');
    await pressButton('Music');

    await pressButton('Save');

    expect(server.getRequests('POST /me/saved-searches')[0].body).toEqual({
      listingType: 'service',
      query: 'harp',
      category: 'music',
      city: 'Київ',
    });
  });

  test('a search that equals a saved one reads as saved', async () => {
    const savedSearch = buildSavedSearch({ listingType: 'service', query: 'harp', city: 'Київ' });
    await renderDiscover({ 'GET /me/saved-searches': buildPage([savedSearch]) });

    await enterQuery('harp');

    expect(await screen.findByText('This search is saved')).toBeOnTheScreen();
  });

  test('a city without listings offers saving', async () => {
    await renderDiscover();

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('the initial list does not offer saving', async () => {
    await renderDiscover({ 'GET /services': buildPage([buildService()]) });

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});

describe('Saved searches screen', () => {
  const savedSearch = buildSavedSearch({ query: 'harp', category: 'music', priceMin: 500 });
  const path = `/me/saved-searches/${savedSearch.id}`;

  function renderSavedSearches(routes = {}) {
    return renderApp({
      screenName: 'SavedSearches',
      routes: { 'GET /me/saved-searches': buildPage([savedSearch]), ...routes },
    });
  }

  test('a card lists the filters of its search', async () => {
    await renderSavedSearches();

    expect(await screen.findByText('Orders · Music · All cities · From ₴500')).toBeOnTheScreen();
  });

  test('the dates of a search start a new line', async () => {
    const datedSearch = buildSavedSearch({
      listingType: 'equipment',
      startDate: '2027-07-01',
      endDate: '2027-07-03',
    });
    await renderSavedSearches({ 'GET /me/saved-searches': buildPage([datedSearch]) });

    expect(
      await screen.findByText('All cities\nJuly 1 – 3, 2027', { normalizer: (text) => text }),
    ).toBeOnTheScreen();
  });

  test('a press runs the search in Discover', async () => {
    const { server } = await renderSavedSearches();

    await pressButton(/^harp/);

    expect(screen.getByLabelText('Search orders')).toHaveDisplayValue('harp');
    expect(getLastSearch(server, 'GET /orders')).toEqual({
      query: 'harp',
      category: 'music',
      priceMin: 500,
    });
  });

  test('the switch turns off before the server answers', async () => {
    await renderSavedSearches({ [`PATCH ${path}`]: () => new Promise(() => {}) });

    await pressElement('switch', 'Notify about “harp”');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('the switch rolls back after a network failure', async () => {
    await renderSavedSearches({ [`PATCH ${path}`]: NETWORK_FAILURE });

    await pressElement('switch', 'Notify about “harp”');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('a confirmed deletion removes the search', async () => {
    const { server } = await renderSavedSearches({ [`DELETE ${path}`]: null });
    await pressButton('Delete “harp”');
    server.routes['GET /me/saved-searches'] = buildPage();

    await pressButton('Delete');

    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
  });
});
