import { screen } from '@testing-library/react-native';

import { buildUser, VIEWER } from '../../../../test-support/factories';
import { buildOrder } from '../../../../test-support/orderFactories';
import { renderApp } from '../../../../test-support/renderApp';

test.each([
  ['open', 1],
  ['closed', 0],
])('a private order that is %s has %i notices of who can reply', async (status, expectedCount) => {
  const order = buildOrder({ owner: VIEWER, status, targetPerformer: buildUser() });

  await renderApp({
    screenName: 'OrderDetail',
    params: { orderId: order.id },
    routes: { [`GET /orders/${order.id}`]: order },
  });

  expect(screen.queryAllByText(/only Olena K\./)).toHaveLength(expectedCount);
});
