import { screen } from '@testing-library/react-native';

import { buildAgenda, buildAgendaEntry } from '../../../../test-support/eventFactories';
import { buildUser, VIEWER } from '../../../../test-support/factories';
import { renderApp } from '../../../../test-support/renderApp';
import { buildBooking } from '../../../../test-support/rentalFactories';

test.each([
  ['Taras M.', {}],
  ['3 units · Taras M.', { quantity: 3 }],
  ['Returned · Taras M.', { status: 'returned' }],
  ['Overdue · Taras M.', { startDate: '2027-05-08', endDate: '2027-05-09' }],
])('a booking row reads "%s" for %j', async (expectedText, fields) => {
  const renter = buildUser({ displayName: 'Taras M.' });
  const booking = buildBooking({
    owner: VIEWER,
    renter,
    status: 'approved',
    quantity: 1,
    ...fields,
  });
  const entry = buildAgendaEntry({ kind: 'return', booking });

  await renderApp({ screenName: 'Agenda', routes: { 'GET /me/agenda': buildAgenda([entry]) } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
