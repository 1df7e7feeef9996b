import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressElement } from '../../../../test-support/renderApp';
import { getLastSearch, renderDiscover } from '../../../../test-support/renderDiscover';

describe('chips', () => {
  test.each([
    ['Music', 'service', 'GET /services', { category: 'music' }],
    ['Sound', 'equipment', 'GET /equipment', { category: 'sound' }],
    ['Looking for people', 'event', 'GET /events', { isOpportunity: true }],
    ['This weekend', 'event', 'GET /events', { startDate: '2027-05-15', endDate: '2027-05-16' }],
  ])('the chip %s filters the %s list', async (label, listingType, route, expected) => {
    const { server } = await renderDiscover({}, { listingType });

    await pressButton(label);

    expect(getLastSearch(server, route)).toEqual({ city: 'Київ', ...expected });
  });

  test('a second press on This weekend removes the dates', async () => {
    const { server } = await renderDiscover({}, { listingType: 'event' });
    await pressButton('This weekend');

    await pressButton('This weekend');

    expect(getLastSearch(server, 'GET /events')).toEqual({ city: 'Київ' });
  });

  test('All cities removes the city', async () => {
    const { server } = await renderDiscover();
    await pressButton('Kyiv');

    await pressButton('All cities');

    expect(getLastSearch(server, 'GET /services')).toEqual({});
  });

  test('two days in the calendar filter equipment by that range', async () => {
    const { server } = await renderDiscover({}, { listingType: 'equipment' });
    await pressButton('Any dates');
    await pressButton('May 20, 2027');
    await pressButton('May 22, 2027');

    await pressButton('Done');

    expect(getLastSearch(server, 'GET /equipment')).toMatchObject({
      startDate: '2027-05-20',
      endDate: '2027-05-22',
    });
  });

  test.each([
    ['From ₴500', { priceMin: 500 }],
    ['Up to ₴500', { priceMax: 500 }],
    ['₴500–2,000', { priceMin: 500, priceMax: 2000 }],
  ])('a price filter shows as the chip %s', async (label, prices) => {
    await renderDiscover({}, { listingType: 'service', ...prices });

    expect(screen.getByRole('button', { name: label })).toBeSelected();
  });
});

describe('filter sheet', () => {
  async function openFilterSheet(params?) {
    const app = await renderDiscover({}, params);
    await pressButton('Filters');
    return app;
  }

  test('Show results applies the category, the prices and the sort order', async () => {
    const { server } = await openFilterSheet();
    await pressButton('Music');
    await fillField('Price: From', '99,50');
    await fillField('Price: To', '2 000');
    await pressElement('tab', 'Lowest price');

    await pressButton('Show results');

    expect(getLastSearch(server, 'GET /services')).toEqual({
      city: 'Київ',
      category: 'music',
      priceMin: 99.5,
      priceMax: 2000,
      sort: 'price_asc',
    });
  });

  test('a minimum above the maximum gets an inline error', async () => {
    await openFilterSheet();
    await fillField('Price: From', '500');
    await fillField('Price: To', '300');

    await pressButton('Show results');

    expect(screen.getByText('Minimum must not exceed maximum.')).toBeOnTheScreen();
  });

  test('Reset removes every filter and keeps the query', async () => {
    const { server } = await openFilterSheet({
      listingType: 'service',
      query: 'harp',
      category: 'music',
      city: 'Львів',
      priceMax: 500,
    });

    await pressButton('Reset');
    await pressButton('Show results');

    expect(getLastSearch(server, 'GET /services')).toEqual({ query: 'harp' });
  });

  test.each([
    ['City', { city: 'Львів' }],
    ['Rental dates', { startDate: '2027-05-20', endDate: '2027-05-22' }],
  ])('the × of the field %s removes its filter', async (label, criteria) => {
    const { server } = await openFilterSheet({ listingType: 'equipment', ...criteria });

    await pressButton(`Clear “${label}”`);
    await pressButton('Show results');

    expect(getLastSearch(server, 'GET /equipment')).toEqual({});
  });

  test('closing the sheet discards its changes', async () => {
    const { server } = await openFilterSheet();
    await pressButton('Music');

    await pressButton('Close');

    expect(getLastSearch(server, 'GET /services')).toEqual({ city: 'Київ' });
  });

  test.each([
    ['Newest', { listingType: 'service' }],
    ['Soonest', { listingType: 'event' }],
    ['Best match', { listingType: 'service', query: 'harp' }],
  ])('the default sort order is %s for %j', async (label, params) => {
    await openFilterSheet(params);

    expect(screen.getByRole('tab', { name: label })).toBeSelected();
  });

  test('the switch limits events to those that look for people', async () => {
    const { server } = await openFilterSheet({ listingType: 'event' });
    await pressElement('switch', 'Looking for people');

    await pressButton('Show results');

    expect(getLastSearch(server, 'GET /events')).toEqual({ city: 'Київ', isOpportunity: true });
  });
});
