import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../../test-support/factories';
import { buildErrorReply, NETWORK_FAILURE } from '../../../../test-support/fakeServer';
import { buildOrder } from '../../../../test-support/orderFactories';
import {
  fillField,
  pressButton,
  pressElement,
  pressTabBarItem,
  renderApp,
} from '../../../../test-support/renderApp';

async function renderFilledEditor(reply = buildOrder()) {
  const app = await renderApp({ screenName: 'NewOrder', routes: { 'POST /orders': reply } });
  await fillField('What do you need?', 'DJ for a birthday');
  await pressButton('Category: Choose');
  await pressElement('radio', 'Music');
  return app;
}

function getIdempotencyKeys(server) {
  return server.getRequests('POST /orders').map(({ headers }) => headers['Idempotency-Key']);
}

test.each([
  ['Publish', 'open'],
  ['Save draft', 'draft'],
])('"%s" creates the order as %s', async (buttonName, status) => {
  const { server } = await renderFilledEditor();
  await fillField('Budget: To', '1 250,50');

  await pressButton(buttonName);

  expect(server.getRequests('POST /orders')[0].body).toMatchObject({
    title: 'DJ for a birthday',
    category: 'music',
    city: 'Київ',
    budgetMin: null,
    budgetMax: 1250.5,
    status,
  });
});

test.each([
  ['Order published', {}],
  ['Draft saved', { status: 'draft', targetPerformerId: 'performer-1' }],
  ['Request sent', { targetPerformerId: 'performer-1' }],
])('the confirmation reads "%s" for %j', async (expectedText, fields) => {
  await renderFilledEditor(buildOrder(fields));

  await pressButton('Publish');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('an ambiguous price gets an inline error', async () => {
  await renderFilledEditor();
  await fillField('Budget: From', '1,2,3');

  await pressButton('Publish');

  expect(screen.getByText('Enter an amount like 1250 or 1250.50.')).toBeOnTheScreen();
});

test('a second press during the request sends nothing', async () => {
  const { server } = await renderFilledEditor(() => new Promise(() => {}));

  await pressButton('Publish');
  await pressButton('Publish');

  expect(server.getRequests('POST /orders')).toHaveLength(1);
});

test('resending after a lost response reuses the idempotency key', async () => {
  const { server } = await renderFilledEditor(NETWORK_FAILURE);

  await pressButton('Publish');
  await pressButton('Publish');

  const [firstKey, secondKey] = getIdempotencyKeys(server);
  expect(secondKey).toBe(firstKey);
});

test('resending edited values uses a new idempotency key', async () => {
  const { server } = await renderFilledEditor(NETWORK_FAILURE);
  await pressButton('Publish');

  await fillField('What do you need?', 'Band for a wedding');
  await pressButton('Publish');

  expect(new Set(getIdempotencyKeys(server)).size).toBe(2);
});

test('a field error of the server shows in the form', async () => {
  await renderFilledEditor(
    buildErrorReply(422, {
      code: 'invalid_input',
      fields: { neededDate: 'This date has passed.' },
    }),
  );

  await pressButton('Publish');

  expect(screen.getByText('This date has passed.')).toBeOnTheScreen();
});

test('a 5xx is shown as a server error', async () => {
  await renderFilledEditor(buildErrorReply(502, '<html>Bad Gateway</html>'));

  await pressButton('Publish');

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
});

test('typed text is back after closing and reopening the editor', async () => {
  await renderFilledEditor();

  await pressButton('Close');
  await pressTabBarItem('Orders');
  await pressButton('New order');

  expect(screen.getByLabelText('What do you need?')).toHaveDisplayValue('DJ for a birthday');
});

test('publishing discards the draft', async () => {
  const { store } = await renderFilledEditor();

  await pressButton('Publish');

  expect(store.getState().drafts.byKey).toEqual({});
});

test('editing keeps the values that were not changed', async () => {
  const order = buildOrder({ owner: VIEWER, budgetMax: 14000.5, neededDate: '2027-06-12' });
  const route = `PATCH /orders/${order.id}`;
  const { server } = await renderApp({
    screenName: 'EditOrder',
    params: { orderId: order.id },
    routes: { [`GET /orders/${order.id}`]: order, [route]: order },
  });

  await fillField('Details', 'About 60 guests');
  await pressButton('Save');

  expect(server.getRequests(route)[0].body).toMatchObject({
    description: 'About 60 guests',
    budgetMax: 14000.5,
    neededDate: '2027-06-12',
  });
});
