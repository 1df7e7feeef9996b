import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../../test-support/factories';
import { buildOffer } from '../../../../test-support/orderFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';

function renderOffer(offer) {
  return renderApp({
    screenName: 'OfferDetail',
    params: { offerId: offer.id },
    routes: { [`GET /offers/${offer.id}`]: offer },
  });
}

test('the author withdraws a pending offer', async () => {
  const offer = buildOffer({ performer: VIEWER });
  const withdrawnOffer = { ...offer, status: 'withdrawn' };
  const { server } = await renderOffer(offer);
  server.routes[`POST /offers/${offer.id}/withdraw`] = withdrawnOffer;
  server.routes[`GET /offers/${offer.id}`] = withdrawnOffer;

  await pressButton('Withdraw');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('the author edits the price', async () => {
  const offer = buildOffer({ performer: VIEWER });
  const { server } = await renderOffer(offer);

  await pressButton('Edit');
  await fillField('Your price', '11000');
  await pressButton('Save');

  expect(server.getRequests(`PATCH /offers/${offer.id}`)[0].body.price).toBe(11000);
});

test('a declined offer cannot be withdrawn', async () => {
  await renderOffer(buildOffer({ performer: VIEWER, status: 'declined' }));

  await screen.findByText('Declined');

  expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
});
