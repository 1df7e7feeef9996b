import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildService } from '../../../test-support/listingFactories';
import { fillField, pressButton, pressElement, renderApp } from '../../../test-support/renderApp';

async function renderFilledEditor() {
  const service = buildService({ owner: VIEWER });
  const app = await renderApp({
    screenName: 'NewService',
    routes: { 'POST /services': service, [`GET /services/${service.id}`]: service },
  });
  await fillField('What do you offer?', 'Wedding photography');
  await pressButton('Category: Choose');
  await pressElement('radio', 'Photo & video');
  return app;
}

test('publishing sends the entered values', async () => {
  const { server } = await renderFilledEditor();
  await fillField('Price', '1 250,50');
  await pressButton('Charged: per hour');
  await pressElement('radio', 'per day');

  await pressButton('Publish');

  expect(server.getRequests('POST /services')[0].body).toEqual({
    title: 'Wedding photography',
    category: 'photo_video',
    description: '',
    price: 1250.5,
    priceUnit: 'day',
    city: 'Київ',
    photos: [],
  });
});

test('an empty price is sent as 0', async () => {
  const { server } = await renderFilledEditor();

  await pressButton('Publish');

  expect(server.getRequests('POST /services')[0].body.price).toBe(0);
});

test('publishing opens the new service', async () => {
  await renderFilledEditor();

  await pressButton('Publish');

  expect(await screen.findByRole('heading', { name: 'Wedding photography' })).toBeOnTheScreen();
});

test('a short title gets an inline error', async () => {
  await renderFilledEditor();
  await fillField('What do you offer?', 'DJ');

  await pressButton('Publish');

  expect(screen.getByText('Enter at least 3 characters.')).toBeOnTheScreen();
});

test('editing a paused service does not resume it', async () => {
  const service = buildService({ owner: VIEWER, active: false });
  const route = `PATCH /services/${service.id}`;
  const { server } = await renderApp({
    screenName: 'EditService',
    params: { serviceId: service.id },
    routes: { [`GET /services/${service.id}`]: service, [route]: service },
  });

  await pressButton('Save');

  expect(server.getRequests(route)[0].body).not.toHaveProperty('active');
});
