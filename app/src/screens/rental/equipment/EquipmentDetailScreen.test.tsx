import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../../../test-support/factories';
import { buildErrorReply, NETWORK_FAILURE } from '../../../../test-support/fakeServer';
import { buildEquipment } from '../../../../test-support/listingFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';
import { buildEquipmentRoutes } from '../../../../test-support/rentalFactories';
import { flushStorage } from '../../../../test-support/testDevice';

function renderEquipment(equipment, { params, routes, unitsLeftByDate } = {}) {
  return renderApp({
    screenName: 'EquipmentDetail',
    params: { equipmentId: equipment.id, ...params },
    routes: { ...buildEquipmentRoutes(equipment, unitsLeftByDate), ...routes },
  });
}

describe('for a renter', () => {
  const equipment = buildEquipment({ quantity: 4 });
  const bookingRoute = `POST /equipment/${equipment.id}/bookings`;

  test('a partly booked day shows the units left', async () => {
    await renderEquipment(equipment, { unitsLeftByDate: { '2027-05-20': 1 } });

    expect(await screen.findByRole('button', { name: /May 20/ })).toHaveTextContent(/1 left/);
  });

  test('the cached calendar opens offline on the next day', async () => {
    const { server, services } = await renderEquipment(equipment, {
      unitsLeftByDate: { '2027-05-20': 1 },
    });
    await screen.unmount();
    await flushStorage();
    jest.setSystemTime(new Date('2027-05-11T18:00:00Z'));
    server.routes[`GET /equipment/${equipment.id}/availability`] = NETWORK_FAILURE;

    await renderApp({
      screenName: 'EquipmentDetail',
      params: { equipmentId: equipment.id },
      account: null,
      services,
    });

    expect(await screen.findByRole('button', { name: /May 20/ })).toHaveTextContent(/1 left/);
  });

  test('selected dates are priced for one unit', async () => {
    await renderEquipment(equipment, {
      params: { startDate: '2027-07-01', endDate: '2027-07-03' },
    });

    expect(await screen.findByText('₴300')).toBeOnTheScreen();
  });

  test('dates tapped in the calendar carry over to the request', async () => {
    await renderEquipment(equipment);
    await pressButton('May 20, 2027');
    await pressButton('May 22, 2027');

    await pressButton('Request booking');

    expect(screen.getByText('₴100 × 1 unit × 3 days')).toBeOnTheScreen();
  });

  test('the dates and the event of the route are sent with the request', async () => {
    const params = { startDate: '2027-07-01', endDate: '2027-07-03', eventId: 'event-id' };
    const { server } = await renderEquipment(equipment, { params });

    await pressButton('Request booking');
    await pressButton('Request booking');

    expect(server.getRequests(bookingRoute)[0].body).toMatchObject(params);
  });

  test('paused equipment cannot be requested', async () => {
    await renderEquipment({ ...equipment, active: false });

    await screen.findByText(/is paused/);

    expect(screen.queryByRole('button', { name: 'Request booking' })).not.toBeOnTheScreen();
  });

  test('offline, "Request booking" shows the offline toast', async () => {
    const { setOnline } = await renderEquipment(equipment);
    await setOnline(false);

    await pressButton('Request booking');

    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });
});

describe('for the owner', () => {
  const equipment = buildEquipment({ owner: VIEWER });
  const path = `/equipment/${equipment.id}`;
  const downtime = {
    startDate: '2027-05-20',
    endDate: '2027-05-22',
    quantity: 2,
    note: 'Cleaning',
  };

  test('a refused deletion offers to pause', async () => {
    const refusal = buildErrorReply(409, {
      code: 'active_bookings_exist',
      message: 'It has approved bookings.',
    });
    const { server } = await renderEquipment(equipment, {
      routes: { [`DELETE ${path}`]: refusal },
    });
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Pause');

    expect(server.getRequests(`PATCH ${path}`)[0].body).toEqual({ active: false });
  });

  test('units are taken out of service for the selected dates', async () => {
    const { server } = await renderEquipment(equipment);
    await pressButton('May 20, 2027');
    await pressButton('May 22, 2027');
    await pressButton('Take out of service');
    await pressButton('Increase quantity');
    await fillField('Note to yourself', 'Cleaning');

    await pressButton('Save');

    expect(server.getRequests(`POST ${path}/downtimes`)[0].body).toEqual(downtime);
  });

  test('"Return to service" deletes the downtime after a confirmation', async () => {
    const downtimes = buildPage([{ ...downtime, id: 'downtime-id', equipmentId: equipment.id }]);
    const { server } = await renderEquipment(equipment, {
      routes: { [`GET ${path}/downtimes`]: downtimes },
    });

    await pressButton('Return to service');
    await pressButton('Return to service');

    expect(server.getRequests(`DELETE ${path}/downtimes/downtime-id`)).toHaveLength(1);
  });
});
