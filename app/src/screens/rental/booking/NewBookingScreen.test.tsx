import { screen } from '@testing-library/react-native';

import englishServerMessages from '../../../../../api/sprava/locales/en/rental.json';
import ukrainianServerMessages from '../../../../../api/sprava/locales/uk/rental.json';
import { VIEWER } from '../../../../test-support/factories';
import { buildErrorReply } from '../../../../test-support/fakeServer';
import { buildEquipment } from '../../../../test-support/listingFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';
import { buildBooking, buildEquipmentRoutes } from '../../../../test-support/rentalFactories';

const EQUIPMENT = buildEquipment({ dailyPrice: 100, deposit: 500, quantity: 4 });
const CREATE_ROUTE = `POST /equipment/${EQUIPMENT.id}/bookings`;
const JULY_RANGE = { startDate: '2027-07-01', endDate: '2027-07-03' };

function renderForm({ params, unitsLeftByDate, equipmentFields, account } = {}) {
  const booking = buildBooking({ renter: VIEWER });
  return renderApp({
    account,
    screenName: 'NewBooking',
    params: { equipmentId: EQUIPMENT.id, ...params },
    routes: {
      ...buildEquipmentRoutes({ ...EQUIPMENT, ...equipmentFields }, unitsLeftByDate),
      [CREATE_ROUTE]: booking,
      [`GET /bookings/${booking.id}`]: booking,
    },
  });
}

function countMarkedDays() {
  return screen.queryAllByRole('button', { name: /2027/, selected: true }).length;
}

describe('on a device in Los Angeles', () => {
  async function selectJulyRange() {
    const app = await renderForm();
    await pressButton('Next month');
    await pressButton('Next month');
    await pressButton('July 1, 2027');
    await pressButton('July 3, 2027');
    return app;
  }

  test('the tapped dates are shown', async () => {
    await selectJulyRange();

    expect(screen.getByText('July 1 – 3, 2027')).toBeOnTheScreen();
  });

  test('the tapped dates are sent', async () => {
    const { server } = await selectJulyRange();

    await pressButton('Request booking');

    expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({
      ...JULY_RANGE,
      quantity: 1,
      expectedTotal: 300,
    });
  });
});

test('tapping June 29 and July 2 marks four days', async () => {
  await renderForm();
  await pressButton('Next month');
  await pressButton('June 29, 2027');
  await pressButton('Next month');
  await pressButton('July 2, 2027');

  const julyDayCount = countMarkedDays();
  await pressButton('Previous month');

  expect([countMarkedDays(), julyDayCount]).toEqual([2, 2]);
});

test('tapping a day twice marks and prices one day', async () => {
  await renderForm({ params: JULY_RANGE });

  await pressButton('July 5, 2027');
  await pressButton('July 5, 2027');

  expect(countMarkedDays()).toBe(1);
  expect(screen.getByTestId('booking-total')).toHaveTextContent('₴100');
});

test('the stepper updates the breakdown', async () => {
  await renderForm({ params: JULY_RANGE });

  await pressButton('Increase quantity');

  expect(screen.getByText('₴100 × 2 units × 3 days')).toBeOnTheScreen();
  expect(screen.getByTestId('booking-total')).toHaveTextContent('₴600');
});

test('the deposit is per unit', async () => {
  await renderForm({ params: JULY_RANGE });

  await fillField('Quantity', '3');

  expect(screen.getByText('₴1,500')).toBeOnTheScreen();
});

test('a fractional price gives an exact total', async () => {
  const { server } = await renderForm({
    params: JULY_RANGE,
    equipmentFields: { dailyPrice: 99.9 },
  });

  await pressButton('Request booking');

  expect(server.getRequests(CREATE_ROUTE)[0].body.expectedTotal).toBe(299.7);
});

test.each(['', '0', '1.5', '5'])('the quantity "%s" gets an inline error', async (quantityText) => {
  await renderForm({ params: JULY_RANGE });
  await fillField('Quantity', quantityText);

  await pressButton('Request booking');

  expect(screen.getByText('Enter a whole number from 1 to 4.')).toBeOnTheScreen();
});

test('a request without dates gets an inline error', async () => {
  await renderForm();

  await pressButton('Request booking');

  expect(screen.getByText('Choose the dates in the calendar.')).toBeOnTheScreen();
});

test('a range of more than 365 days gets an inline error', async () => {
  await renderForm({ params: { startDate: '2027-07-01', endDate: '2028-06-30' } });

  expect(await screen.findByText('Choose at most 365 days.')).toBeOnTheScreen();
});

test('the first selectable day is today in Kyiv', async () => {
  jest.setSystemTime(new Date('2027-06-09T21:30:00Z'));
  await renderForm();

  expect(await screen.findByRole('button', { name: 'June 9, 2027' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'June 10, 2027' })).toBeEnabled();
});

test.each([
  ['en', 'May 20, 2027', englishServerMessages],
  ['uk', '20.05.2027', ukrainianServerMessages],
])(
  'a tap on a full day shows the refusal of the server in %s',
  async (language, dateText, serverMessages) => {
    await renderForm({ account: { ...VIEWER, language }, unitsLeftByDate: { '2027-05-20': 0 } });

    await pressButton(new RegExp(dateText));

    expect(screen.getByRole('alert')).toHaveTextContent(
      serverMessages.no_units_left.replace('{date}', dateText),
    );
  },
);

describe('with too few units in the range', () => {
  async function renderShortage() {
    const app = await renderForm({
      params: JULY_RANGE,
      unitsLeftByDate: { '2027-07-02': 2, '2027-07-03': 1 },
    });
    await fillField('Quantity', '3');
    return app;
  }

  test('the first short day is named', async () => {
    await renderShortage();

    expect(screen.getByText('Only 2 units left on July 2, 2027.')).toBeOnTheScreen();
  });

  test('the request is sent only after the quantity is lowered', async () => {
    const { server } = await renderShortage();

    await pressButton('Request booking');
    await fillField('Quantity', '1');
    await pressButton('Request booking');

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { quantity: 1 } }]);
  });
});

test('after a refusal for a changed price the form shows the new total', async () => {
  const { server } = await renderForm({ params: JULY_RANGE });
  Object.assign(server.routes, buildEquipmentRoutes({ ...EQUIPMENT, dailyPrice: 150 }), {
    [CREATE_ROUTE]: buildErrorReply(409, {
      code: 'price_changed',
      message: 'The price has changed.',
    }),
  });

  await pressButton('Request booking');

  expect(screen.getByTestId('booking-total')).toHaveTextContent('₴450');
});

test('a sent request opens the booking', async () => {
  await renderForm({ params: JULY_RANGE });

  await pressButton('Request booking');

  expect(await screen.findByText('Waiting for the owner')).toBeOnTheScreen();
});
