import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildOwnEvent,
  buildPlan,
} from '../../../../test-support/eventFactories';
import { buildPage, VIEWER } from '../../../../test-support/factories';
import { buildOrder, buildProject } from '../../../../test-support/orderFactories';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../test-support/renderApp';
import { buildBooking } from '../../../../test-support/rentalFactories';

const EVENT = buildOwnEvent({ city: 'Львів', isOpportunity: true, rolesWanted: ['DJ', 'Host'] });
const APPLICATIONS_ROUTE = `GET /events/${EVENT.id}/applications`;
const HIRED_ORDER = { order: buildOrder({ status: 'in_progress' }), project: buildProject() };

function renderPlan(planFields = {}, { segment = 'plan', routes = {} } = {}) {
  return renderApp({
    screenName: 'EventPlan',
    params: { eventId: EVENT.id, segment },
    routes: {
      [`GET /events/${EVENT.id}/plan`]: buildPlan({ event: EVENT, ...planFields }),
      ...routes,
    },
  });
}

function renderApplications(applications, routes = {}) {
  return renderPlan(
    {},
    {
      segment: 'applications',
      routes: { [APPLICATIONS_ROUTE]: buildPage(applications), ...routes },
    },
  );
}

test('the plan shows its progress and costs', async () => {
  await renderPlan({ confirmedCount: 3, totalCount: 5, agreedCost: 14400, pendingCost: 3600 });

  expect(screen.getByText('3 of 5 confirmed')).toBeOnTheScreen();
  expect(screen.getByText('₴14,400')).toBeOnTheScreen();
  expect(screen.getByText('Agreed so far. ₴3,600 more is awaiting an answer.')).toBeOnTheScreen();
});

test.each([
  ['2027-06-19', 'Olena K. · ₴12,000'],
  ['2027-06-12', 'Olena K. · ₴12,000 · June 12, 2027'],
])('for an event on 2027-06-19, a project on %s reads "%s"', async (date, expectedText) => {
  await renderPlan({ orders: [{ ...HIRED_ORDER, project: buildProject({ date }) }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"Post an order" pre-fills the city and date of the event', async () => {
  await renderPlan();

  await pressButton('Post an order');

  expect(screen.getByRole('button', { name: 'City: Lviv' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date needed: June 19, 2027' })).toBeOnTheScreen();
});

test('an order for an event that has started is dated today', async () => {
  await renderPlan({ event: { ...EVENT, startsAt: Date.UTC(2027, 4, 1) } });

  await pressButton('Post an order');

  expect(screen.getByRole('button', { name: 'Date needed: May 10, 2027' })).toBeOnTheScreen();
});

test('"Find equipment" searches the city and days of the event', async () => {
  const { server } = await renderPlan({}, { routes: { 'GET /equipment': buildPage() } });

  await pressButton('Find equipment');

  expect(server.getRequests('GET /equipment').at(-1).params).toMatchObject({
    city: 'Львів',
    startDate: '2027-06-19',
    endDate: '2027-06-19',
  });
});

test('the plan of a cancelled event takes no new orders', async () => {
  await renderPlan({ event: { ...EVENT, status: 'cancelled' }, orders: [HIRED_ORDER] });

  expect(screen.getByText('Hired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post an order' })).toBeNull();
});

test('an order leads back to its plan', async () => {
  const order = buildOrder({ owner: VIEWER, eventId: EVENT.id });
  await renderApp({
    screenName: 'OrderDetail',
    params: { orderId: order.id },
    routes: {
      [`GET /orders/${order.id}`]: order,
      [`GET /events/${EVENT.id}/plan`]: buildPlan({ event: EVENT }),
    },
  });

  await pressButton('More actions');
  await pressButton('Open event plan');

  expect(await screen.findByRole('heading', { name: EVENT.title })).toBeOnTheScreen();
});

test.each(['Cancel event', 'Delete'])(
  '"%s" first lists the ongoing projects and bookings',
  async (actionName) => {
    await renderPlan({
      orders: [HIRED_ORDER],
      bookings: [
        buildBooking({ equipmentName: 'Mixer', status: 'approved' }),
        buildBooking({ equipmentName: 'Projector', status: 'declined' }),
      ],
    });

    await pressButton('More actions');
    await pressButton(actionName);

    expect(screen.getByText('Photographer for a wedding')).toBeOnTheScreen();
    expect(screen.getByText(/Mixer/)).toBeOnTheScreen();
    expect(screen.queryByText(/Projector/)).toBeNull();
  },
);

test('cancelling sends the reason', async () => {
  const route = `POST /events/${EVENT.id}/cancel`;
  const { server } = await renderPlan({}, { routes: { [route]: EVENT } });
  await pressButton('More actions');
  await pressButton('Cancel event');
  await fillField('Reason', 'Storm warning');

  await pressButton('Cancel event');

  expect(server.getRequests(route)[0].body).toEqual({ reason: 'Storm warning' });
});

test('deleting the event returns to Home', async () => {
  await renderPlan({}, { routes: { [`DELETE /events/${EVENT.id}`]: null } });
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
});

test.each([
  ['Accept', 'Accept application', 'accept'],
  ['Decline', 'Decline', 'reject'],
])('"%s" sends the decision after a confirmation', async (buttonName, confirmName, action) => {
  const application = buildApplication({ event: EVENT });
  const route = `POST /applications/${application.id}/${action}`;
  const { server } = await renderApplications([application], { [route]: application });
  await pressButton(buttonName);

  await pressButton(confirmName);

  expect(server.getRequests(route)).toHaveLength(1);
});

test('applications are filtered by role and status', async () => {
  const { server } = await renderApplications([buildApplication({ event: EVENT })]);

  await pressButton('Host');
  await pressButton('All statuses');
  await pressElement('radio', 'Accepted');

  expect(server.getRequests(APPLICATIONS_ROUTE).at(-1).params).toMatchObject({
    role: 'Host',
    status: 'accepted',
  });
});

test('an event without applications suggests sharing it', async () => {
  await renderApplications([]);

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
