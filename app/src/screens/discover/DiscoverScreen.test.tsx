import { screen } from '@testing-library/react-native';

import { buildPage, buildUser, VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { buildEquipment, buildEvent, buildService } from '../../../test-support/listingFactories';
import { buildOrder } from '../../../test-support/orderFactories';
import { pressButton } from '../../../test-support/renderApp';
import {
  enterQuery,
  getLastSearch,
  renderDiscover,
  selectSegment,
} from '../../../test-support/renderDiscover';
import { buildEquipmentRoutes } from '../../../test-support/rentalFactories';

describe('segments', () => {
  test('Discover starts on services in the city of the user', async () => {
    const { server } = await renderDiscover();

    expect(getLastSearch(server, 'GET /services')).toEqual({ city: 'Київ' });
  });

  test('a segment is not requested before it is selected', async () => {
    const { server } = await renderDiscover();

    expect(server.getRequests('GET /orders')).toEqual([]);
  });

  test('the query and the filters of one segment do not apply to another', async () => {
    const { server } = await renderDiscover();
    await enterQuery('harp');
    await pressButton('Music');

    await selectSegment('Orders');

    expect(getLastSearch(server, 'GET /orders')).toEqual({ city: 'Київ' });
  });

  test('a segment keeps its query and filters while another is selected', async () => {
    await renderDiscover();
    await enterQuery('harp');
    await pressButton('Music');

    await selectSegment('Events');
    await selectSegment('Services');

    expect(screen.getByLabelText('Search services')).toHaveDisplayValue('harp');
    expect(screen.getByRole('button', { name: 'Music' })).toBeSelected();
  });
});

describe('cards', () => {
  const ROUTES = {
    service: 'GET /services',
    order: 'GET /orders',
    event: 'GET /events',
    equipment: 'GET /equipment',
  };

  test.each([
    ['a service', '₴1,500 / hour', buildService()],
    ['a service with a price of 0', 'Negotiable', buildService({ price: 0 })],
    [
      'a rated performer',
      '4.9',
      buildService({ owner: buildUser({ rating: 4.9, reviewCount: 38 }) }),
    ],
    ['an unrated performer', 'Olena K. · Kyiv · New on Sprava', buildService()],
    ['an order with a date', 'Kyiv · June 12, 2027', buildOrder({ neededDate: '2027-06-12' })],
    ['an order with offers', '3 offers', buildOrder({ offerCount: 3 })],
    ['an order without offers', 'Be the first', buildOrder()],
    ['an own order without offers', '0 offers', buildOrder({ owner: VIEWER })],
    ['an event', 'June 19, 2027 · 11:00 AM · Kyiv', buildEvent()],
    [
      'an event with three roles',
      '+1',
      buildEvent({ isOpportunity: true, rolesWanted: ['DJ', 'Host', 'Chef'] }),
    ],
    ['equipment', 'Kyiv · 4 units', buildEquipment()],
  ])('the card of %s shows "%s"', async (_name, expectedText, listing) => {
    const { listingType } = listing;

    await renderDiscover({ [ROUTES[listingType]]: buildPage([listing]) }, { listingType });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a skeleton shows while the first page loads', async () => {
    await renderDiscover({ 'GET /services': () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the list after a server error', async () => {
    const { server } = await renderDiscover({ 'GET /services': buildErrorReply(502) });
    server.routes['GET /services'] = buildPage([buildService()]);

    await pressButton('Retry');

    expect(await screen.findByText('Wedding photography')).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    const pagesByCursor = {
      null: buildPage([buildService()], 'next'),
      next: buildPage([buildService({ title: 'Jazz trio' })]),
    };

    await renderDiscover({ 'GET /services': ({ params }) => pagesByCursor[params.cursor] });

    expect(await screen.findByText('Jazz trio')).toBeOnTheScreen();
  });

  test('removing a filter offline shows the cached list again', async () => {
    const { setOnline } = await renderDiscover({ 'GET /services': buildPage([buildService()]) });
    await setOnline(false);
    await pressButton('Music');

    await pressButton('Music');

    expect(screen.getByText('Wedding photography')).toBeOnTheScreen();
  });
});

describe('empty results', () => {
  test('the empty state suggests fewer filters', async () => {
    await renderDiscover();

    expect(screen.getByText('Nothing found — try fewer filters.')).toBeOnTheScreen();
  });

  test('Clear filters keeps only the query', async () => {
    const { server } = await renderDiscover(
      {},
      { listingType: 'service', query: 'harp', city: 'Львів', priceMax: 500 },
    );

    await pressButton('Clear filters');

    expect(getLastSearch(server, 'GET /services')).toEqual({ query: 'harp' });
  });

  test('Show all clears a query that has no filters', async () => {
    const { server } = await renderDiscover({}, { listingType: 'service', query: 'harp' });

    await pressButton('Show all');

    expect(getLastSearch(server, 'GET /services')).toEqual({});
  });

  test('Post an order pre-fills the editor from the search', async () => {
    await renderDiscover({}, { listingType: 'service', query: 'harp player', category: 'music' });

    await pressButton('Post an order');

    expect(screen.getByLabelText('What do you need?')).toHaveDisplayValue('harp player');
    expect(screen.getByRole('button', { name: 'Category: Music' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'City: Kyiv' })).toBeOnTheScreen();
  });
});

describe('tab parameters', () => {
  const FILTERS = { city: 'Львів', startDate: '2027-06-19', endDate: '2027-06-20' };
  const PLAN_PARAMS = {
    listingType: 'equipment',
    eventId: 'event-1',
    eventTitle: 'Jazz night',
    ...FILTERS,
  };
  const EVENT_ROUTE = `GET /events/${PLAN_PARAMS.eventId}`;

  test('an event plan opens equipment in its city and on its dates', async () => {
    const { server } = await renderDiscover({}, PLAN_PARAMS);

    expect(getLastSearch(server, 'GET /equipment')).toEqual(FILTERS);
  });

  test('a banner names the plan that bookings will join', async () => {
    await renderDiscover({ [EVENT_ROUTE]: buildEvent() }, PLAN_PARAMS);

    expect(
      screen.getByText('Bookings will be added to the plan for “Jazz night”.'),
    ).toBeOnTheScreen();
  });

  describe('booking', () => {
    const equipment = buildEquipment();
    const routes = {
      [EVENT_ROUTE]: buildEvent(),
      'GET /equipment': buildPage([equipment]),
      ...buildEquipmentRoutes(equipment),
    };

    async function requestBooking(server) {
      await pressButton(/Three-person tent/);
      await pressButton('Request booking');
      await pressButton('Request booking');
      return server.getRequests(`POST /equipment/${equipment.id}/bookings`)[0].body;
    }

    test('a request has the dates and the event of the plan', async () => {
      const { server } = await renderDiscover(routes, PLAN_PARAMS);

      const request = await requestBooking(server);

      expect(request).toMatchObject({
        startDate: '2027-06-19',
        endDate: '2027-06-20',
        eventId: 'event-1',
      });
    });

    test.each([
      ['cancelled', buildEvent({ status: 'cancelled' })],
      ['deleted', buildErrorReply(404, { code: 'not_found' })],
    ])('a request does not join the plan of a %s event', async (_state, reply) => {
      const { server } = await renderDiscover({ ...routes, [EVENT_ROUTE]: reply }, PLAN_PARAMS);

      const request = await requestBooking(server);

      expect(request).not.toHaveProperty('eventId');
    });

    test('after Remove, a request has no event', async () => {
      const { server } = await renderDiscover(routes, PLAN_PARAMS);
      await pressButton('Remove');

      const request = await requestBooking(server);

      expect(request).not.toHaveProperty('eventId');
    });
  });

  test('an unknown listing type is ignored', async () => {
    await renderDiscover({}, { listingType: 'unknown' });

    expect(screen.getByRole('tab', { name: 'Services' })).toBeSelected();
  });
});
