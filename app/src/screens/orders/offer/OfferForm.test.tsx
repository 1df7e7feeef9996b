import { screen } from '@testing-library/react-native';

import { buildAgenda, buildAgendaEntry } from '../../../../test-support/eventFactories';
import { buildOrder } from '../../../../test-support/orderFactories';
import { flushUpdates, renderApp } from '../../../../test-support/renderApp';

async function renderOfferForm(agendaEntries) {
  const order = buildOrder({ neededDate: '2027-05-12' });
  await renderApp({
    screenName: 'NewOffer',
    params: { orderId: order.id },
    routes: { [`GET /orders/${order.id}`]: order, 'GET /me/agenda': buildAgenda(agendaEntries) },
  });
  await flushUpdates();
}

test('the form warns of jobs on the proposed date', async () => {
  await renderOfferForm([buildAgendaEntry({ title: 'Jazz night' }), buildAgendaEntry()]);

  expect(
    screen.getByText('You already have a job that day: “Jazz night”. And 1 more.'),
  ).toBeOnTheScreen();
});

test('an agenda entry that is not a job causes no warning', async () => {
  await renderOfferForm([buildAgendaEntry({ kind: 'pick_up', isJob: false })]);

  expect(screen.getByText('May 12, 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/You already have a job/)).toBeNull();
});
