import { screen } from '@testing-library/react-native';

import { buildAgenda, buildAgendaEntry } from '../../../../test-support/eventFactories';
import { buildUser, VIEWER } from '../../../../test-support/factories';
import { buildProject } from '../../../../test-support/orderFactories';
import { renderApp } from '../../../../test-support/renderApp';
import { buildBooking } from '../../../../test-support/rentalFactories';

function renderEntry(fields) {
  const agenda = buildAgenda([buildAgendaEntry(fields)]);
  return renderApp({ screenName: 'Agenda', routes: { 'GET /me/agenda': agenda } });
}

test.each([
  ['done_pending', /^Marked as done · /],
  ['completed', /^Completed · /],
])('the row of a %s project starts with its status', async (status, expectedText) => {
  await renderEntry({ kind: 'project', project: buildProject({ performer: VIEWER, status }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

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

  await renderEntry({ kind: 'return', booking });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
