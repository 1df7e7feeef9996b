import { screen } from '@testing-library/react-native';

import { buildPage } from '../../test-support/factories';
import { buildErrorReply } from '../../test-support/fakeServer';
import { buildEquipment, buildEvent, buildService } from '../../test-support/listingFactories';
import { buildOrder } from '../../test-support/orderFactories';
import { pressButton } from '../../test-support/renderApp';
import { renderDiscover } from '../../test-support/renderDiscover';

test.each([
  ['/services', buildService({ title: 'Harp' })],
  ['/orders', buildOrder({ title: 'Harp' })],
  ['/events', buildEvent({ title: 'Harp' })],
  ['/equipment', buildEquipment({ name: 'Harp' })],
])('a listing of %s leaves the results once its detail answers 404', async (path, listing) => {
  await renderDiscover(
    {
      [`GET ${path}`]: buildPage([listing]),
      [`GET ${path}/${listing.id}`]: buildErrorReply(404, { code: 'not_found' }),
    },
    { listingType: listing.listingType },
  );

  await pressButton(/Harp/);
  await pressButton('Back');

  expect(screen.getByText('Nothing found — try fewer filters.')).toBeOnTheScreen();
});

test('a listing stays in the results if its detail answers 500', async () => {
  const service = buildService({ title: 'Harp' });
  await renderDiscover({
    'GET /services': buildPage([service]),
    [`GET /services/${service.id}`]: buildErrorReply(500),
  });

  await pressButton(/Harp/);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Harp/ })).toBeOnTheScreen();
});
