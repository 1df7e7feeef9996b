import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPage, buildUser, VIEWER } from '../../../../test-support/factories';
import { buildErrorReply } from '../../../../test-support/fakeServer';
import { buildOffer, buildOrder } from '../../../../test-support/orderFactories';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressTabBarItem,
  renderApp,
} from '../../../../test-support/renderApp';
import { draftSaved } from '../../../store/drafts';

function renderOrder(order, { offers = [], routes = {}, account = VIEWER } = {}) {
  return renderApp({
    screenName: 'OrderDetail',
    params: { orderId: order.id },
    account,
    routes: {
      [`GET /orders/${order.id}`]: order,
      [`GET /orders/${order.id}/offers`]: buildPage(offers),
      ...routes,
    },
  });
}

describe('states', () => {
  test('a removed order reads as no longer available', async () => {
    await renderApp({ screenName: 'OrderDetail', params: { orderId: 'removed' } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('Retry loads the order after a server error', async () => {
    const order = buildOrder();
    const route = `GET /orders/${order.id}`;
    const { server } = await renderOrder(order, { routes: { [route]: buildErrorReply(502) } });
    server.routes[route] = order;

    await pressButton('Retry');

    expect(await screen.findByText(order.title)).toBeOnTheScreen();
  });

  test('the Offline strip names the time of the cached data', async () => {
    const { setOnline } = await renderOrder(buildOrder());

    await setOnline(false);

    expect(await screen.findByText(/saved at 11:00/)).toBeOnTheScreen();
  });

  test('the order is refetched on reconnect', async () => {
    const order = buildOrder();
    const { server, setOnline } = await renderOrder(order);
    await setOnline(false);
    server.routes[`GET /orders/${order.id}`] = { ...order, title: 'Updated title' };

    await setOnline(true);

    expect(await screen.findByText('Updated title')).toBeOnTheScreen();
  });
});

describe('owner', () => {
  const order = buildOrder({ owner: VIEWER, offerCount: 2 });
  const offer = buildOffer({ client: VIEWER, price: 9500 });
  const acceptRoute = `POST /offers/${offer.id}/accept`;

  test('a draft says that only its owner sees it', async () => {
    await renderOrder(buildOrder({ owner: VIEWER, status: 'draft' }));

    expect(await screen.findByText('Only you can see this draft.')).toBeOnTheScreen();
  });

  test.each(['Lowest price', 'Top rated'])('sees which offer is "%s"', async (highlight) => {
    const ratedOffer = buildOffer({ client: VIEWER, performer: buildUser({ rating: 4.9 }) });
    await renderOrder({ ...order, offerCount: 1 }, { offers: [offer, ratedOffer] });

    expect(await screen.findByText(highlight)).toBeOnTheScreen();
  });

  test('accepts an offer at the price on screen', async () => {
    const { server } = await renderOrder(order, {
      offers: [offer],
      routes: { [acceptRoute]: offer },
    });

    await pressButton('Accept');
    await pressButton('Accept offer');

    expect(server.getRequests(acceptRoute)[0].body).toEqual({ expectedPrice: 9500 });
  });

  test('sees the message of a refused acceptance', async () => {
    const refusal = buildErrorReply(409, {
      code: 'price_changed',
      message: 'The price has changed.',
    });
    await renderOrder(order, { offers: [offer], routes: { [acceptRoute]: refusal } });

    await pressButton('Accept');
    await pressButton('Accept offer');

    expect(screen.getByRole('alert')).toHaveTextContent('The price has changed.');
  });

  test('is told to cancel the project before deleting its order', async () => {
    await renderOrder({ ...order, status: 'in_progress' });

    await pressButton('More actions');
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Cancel the project first/);
  });
});

describe('an own order without offers', () => {
  test('that is private offers to message its target', async () => {
    const targetPerformer = buildUser();
    await renderOrder(
      buildOrder({ owner: VIEWER, targetPerformer, targetPerformerId: targetPerformer.id }),
    );

    expect(await screen.findByRole('button', { name: 'Message' })).toBeOnTheScreen();
  });

  test.each([
    ['2027-05-09', 1],
    ['2027-05-10', 0],
  ])('that is needed on %s has %i notices of a past date', async (neededDate, expectedCount) => {
    await renderOrder(buildOrder({ owner: VIEWER, neededDate }));

    await screen.findByText('No offers yet');

    expect(screen.queryAllByText(/^The date has passed/)).toHaveLength(expectedCount);
  });
});

describe('posting a closed order again', () => {
  async function postOrderAgain(fields) {
    const order = buildOrder({ ...fields, owner: VIEWER, status: 'closed' });
    const { server } = await renderOrder(order, { routes: { 'POST /orders': order } });
    await pressButton('Post again');
    await pressButton('Publish');
    return server.getRequests('POST /orders')[0].body;
  }

  test('keeps its details', async () => {
    const fields = { title: 'Band', description: 'Two sets', budgetMax: 9000 };

    expect(await postOrderAgain(fields)).toMatchObject(fields);
  });

  test('drops a date that has passed', async () => {
    expect(await postOrderAgain({ neededDate: '2027-05-09' })).toMatchObject({ neededDate: null });
  });

  describe('with the draft of another new order', () => {
    async function openEditorWithDraft() {
      const order = buildOrder({ title: 'Band', owner: VIEWER, status: 'closed' });
      const { store } = await renderOrder(order, { routes: { 'POST /orders': order } });
      await act(() => store.dispatch(draftSaved({ key: 'newOrder:', values: { title: 'DJ' } })));
      await pressButton('Post again');
    }

    test('shows the closed order', async () => {
      await openEditorWithDraft();

      expect(screen.getByLabelText('What do you need?')).toHaveDisplayValue('Band');
    });

    test('keeps the draft', async () => {
      await openEditorWithDraft();
      await pressButton('Publish');

      await pressButton('Back');
      await pressButton('Back');
      await pressTabBarItem('Orders');
      await pressButton('New order');

      expect(screen.getByLabelText('What do you need?')).toHaveDisplayValue('DJ');
    });
  });
});

describe('performer', () => {
  const order = buildOrder({ neededDate: '2027-06-12' });

  test('sends an offer for the date of the order', async () => {
    const route = `POST /orders/${order.id}/offers`;
    const { server } = await renderOrder(order, { routes: { [route]: buildOffer() } });

    await pressButton('Send offer');
    await fillField('Your price', '1,500');
    await pressButton('Send offer');

    expect(server.getRequests(route)[0].body).toEqual({
      price: 1500,
      message: '',
      proposedDate: '2027-06-12',
    });
  });

  test('turns on the missing role on the way to the offer form', async () => {
    await renderOrder(order, { account: { ...VIEWER, roles: ['client'] } });

    await pressButton('Send offer');
    await pressButton('Turn on and continue');

    expect(await screen.findByLabelText('Your price')).toBeOnTheScreen();
  });

  test('cannot send a second offer while one is pending', async () => {
    await renderOrder(order, { offers: [buildOffer({ performer: VIEWER })] });

    await screen.findByText('Your offer');

    expect(screen.queryByRole('button', { name: 'Send offer' })).not.toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  async function pullToRefresh() {
    await act(() => RefreshControl.latestRef.props.onRefresh());
    await flushUpdates();
  }

  test('shows a failure as a toast', async () => {
    const { setOnline } = await renderOrder(buildOrder());
    await setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('You are offline. Connect to do this.')).toBeOnTheScreen();
  });

  test('updates the order above the offers of its owner', async () => {
    const order = buildOrder({ owner: VIEWER });
    const { server } = await renderOrder(order);
    server.routes[`GET /orders/${order.id}`] = { ...order, status: 'closed' };

    await pullToRefresh();

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });
});

test('publishing a private draft is confirmed as a sent request', async () => {
  const order = buildOrder({ owner: VIEWER, status: 'draft', targetPerformerId: 'performer-1' });
  const routes = { [`POST /orders/${order.id}/publish`]: { ...order, status: 'open' } };
  await renderOrder(order, { routes });

  await pressButton('Send request');

  expect(screen.getByRole('alert')).toHaveTextContent('Request sent');
});
