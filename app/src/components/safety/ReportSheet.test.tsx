import { screen } from '@testing-library/react-native';

import { buildOrder } from '../../../test-support/orderFactories';
import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';

const ORDER = buildOrder();

async function openReportSheet() {
  const { server } = await renderApp({
    screenName: 'OrderDetail',
    params: { orderId: ORDER.id },
    routes: { [`GET /orders/${ORDER.id}`]: ORDER, 'POST /reports': {} },
  });
  await pressButton('More actions');
  await pressButton('Report');
  return server;
}

test.each([
  ['', 'Spam'],
  [' Posted ten times ', 'Spam\nPosted ten times'],
])('the details %j are sent as the reason %j', async (details, expectedReason) => {
  const server = await openReportSheet();

  await pressButton('Spam');
  await fillField('Details', details);
  await pressButton('Report');

  expect(server.getRequests('POST /reports')[0].body).toEqual({
    targetType: 'order',
    targetId: ORDER.id,
    reason: expectedReason,
  });
});

test('a report has an Idempotency-Key', async () => {
  const server = await openReportSheet();

  await pressButton('Spam');
  await pressButton('Report');

  expect(server.getRequests('POST /reports')[0].headers['Idempotency-Key']).toHaveLength(36);
});

test('a report requires a reason', async () => {
  await openReportSheet();

  await pressButton('Report');

  expect(await screen.findByText('Choose one of the options.')).toBeOnTheScreen();
});

test('"Something else" requires details', async () => {
  await openReportSheet();

  await pressButton('Something else');
  await pressButton('Report');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('the limit of the details leaves room for the chosen reason', async () => {
  await openReportSheet();

  await pressButton('Spam');
  await fillField('Details', 'a'.repeat(496));
  await pressButton('Report');

  expect(await screen.findByText('Use at most 495 characters.')).toBeOnTheScreen();
});
