import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../../test-support/factories';
import { buildErrorReply } from '../../../../test-support/fakeServer';
import {
  buildEquipment,
  buildEvent,
  buildService,
} from '../../../../test-support/listingFactories';
import { buildOrder } from '../../../../test-support/orderFactories';
import { flushUpdates, pressButton, renderApp } from '../../../../test-support/renderApp';
import { renderDiscover } from '../../../../test-support/renderDiscover';

describe('favorite button', () => {
  const service = buildService();
  const addRoute = `PUT /me/favorites/${service.id}`;

  function renderService(addReply) {
    return renderDiscover({ 'GET /services': buildPage([service]), [addRoute]: addReply });
  }

  test('the button toggles before the server answers', async () => {
    await renderService(() => new Promise(() => {}));

    await pressButton('Add to favorites');

    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  });

  test('a refusal rolls the toggle back and shows its message', async () => {
    await renderService(
      buildErrorReply(409, { code: 'limit_reached', message: 'Too many favorites.' }),
    );

    await pressButton('Add to favorites');

    expect(screen.getByText('Too many favorites.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });

  test('a rollback keeps a favorite that was added meanwhile', async () => {
    const otherService = buildService();
    const slowReply = Promise.withResolvers();
    await renderDiscover({
      'GET /services': buildPage([service, otherService]),
      [addRoute]: () => slowReply.promise,
      [`PUT /me/favorites/${otherService.id}`]: null,
    });
    await flushUpdates();
    const [button, otherButton] = screen.getAllByRole('button', { name: 'Add to favorites' });
    await userEvent.press(button);
    await userEvent.press(otherButton);

    slowReply.resolve(buildErrorReply(502));
    await flushUpdates();

    expect(button).toHaveAccessibleName('Add to favorites');
    expect(otherButton).toHaveAccessibleName('Remove from favorites');
  });

  test('offline, a press shows the offline toast', async () => {
    const { setOnline } = await renderService(null);
    await setOnline(false);

    await pressButton('Add to favorites');

    expect(screen.getByText('You are offline. Connect to do this.')).toBeOnTheScreen();
  });

  test('an order is added from its detail screen', async () => {
    const order = buildOrder();
    const route = `PUT /me/favorites/${order.id}`;
    const { server } = await renderApp({
      screenName: 'OrderDetail',
      params: { orderId: order.id },
      routes: { [`GET /orders/${order.id}`]: order, [route]: null },
    });

    await pressButton('Add to favorites');

    expect(server.getRequests(route)).toHaveLength(1);
  });
});

describe('Favorites screen', () => {
  function renderFavorites(listings) {
    return renderApp({
      screenName: 'Favorites',
      routes: {
        'GET /me/favorites': buildPage(listings),
        'GET /me/favorite-ids': { listingIds: listings.map(({ id }) => id) },
      },
    });
  }

  test.each([
    ['a service', '₴1,500 / hour', buildService()],
    ['an order', 'up to ₴900', buildOrder({ budgetMax: 900 })],
    ['an event', 'June 19, 2027', buildEvent()],
    ['equipment', '₴100 / day', buildEquipment()],
    ['a paused service', 'Paused', buildService({ active: false })],
    ['a closed order', 'Closed', buildOrder({ status: 'closed' })],
    ['a cancelled event', 'Cancelled', buildEvent({ status: 'cancelled' })],
    ['a past event', 'Ended', buildEvent({ endsAt: Date.UTC(2027, 4, 1) })],
  ])('the card of %s shows "%s"', async (_name, expectedText, listing) => {
    await renderFavorites([listing]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a removed favorite leaves the list', async () => {
    const service = buildService();
    const { server } = await renderFavorites([service]);
    server.routes[`DELETE /me/favorites/${service.id}`] = null;
    server.routes['GET /me/favorites'] = buildPage();

    await pressButton('Remove from favorites');

    expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
  });

  test('the empty state leads to Discover', async () => {
    await renderFavorites([]);

    await pressButton('Open Discover');

    expect(screen.getByLabelText('Search services')).toBeOnTheScreen();
  });
});
