import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../../test-support/factories';
import { buildErrorReply } from '../../../../test-support/fakeServer';
import { buildEquipment } from '../../../../test-support/listingFactories';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../test-support/renderApp';

const EQUIPMENT = buildEquipment({
  owner: VIEWER,
  deposit: 1500.5,
  photos: ['http://api.test/media/tent.jpg'],
});
const UPDATE_ROUTE = `PATCH /equipment/${EQUIPMENT.id}`;

function renderEditor(reply = EQUIPMENT) {
  return renderApp({
    screenName: 'EditEquipment',
    params: { equipmentId: EQUIPMENT.id },
    routes: { [`GET /equipment/${EQUIPMENT.id}`]: EQUIPMENT, [UPDATE_ROUTE]: reply },
  });
}

test('publishing sends the typed values as numbers', async () => {
  const { server } = await renderApp({ screenName: 'NewEquipment' });
  await fillField('What do you rent out?', 'Folding chair');
  await pressButton('Category: Choose');
  await pressElement('radio', 'Furniture');
  await fillField('Price per day', '99,50');
  await fillField('Quantity', '1 200');

  await pressButton('Publish');

  expect(server.getRequests('POST /equipment')[0].body).toEqual({
    name: 'Folding chair',
    category: 'furniture',
    description: '',
    dailyPrice: 99.5,
    deposit: 0,
    quantity: 1200,
    city: 'Київ',
    photos: [],
  });
});

test('a daily price of zero gets an inline error', async () => {
  await renderEditor();
  await fillField('Price per day', '0');

  await pressButton('Save');

  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
});

test('editing keeps the values that were not changed', async () => {
  const { server } = await renderEditor();
  await pressButton('Decrease quantity');

  await pressButton('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    quantity: EQUIPMENT.quantity - 1,
    deposit: 1500.5,
    photos: EQUIPMENT.photos,
  });
});

test('a refusal to lower the quantity is shown', async () => {
  const message = '3 units are booked or out of service on July 2, 2027.';
  await renderEditor(buildErrorReply(409, { code: 'quantity_below_reserved', message }));
  await fillField('Quantity', '2');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});
