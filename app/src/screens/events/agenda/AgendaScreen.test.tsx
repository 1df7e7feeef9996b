import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { buildAgenda, buildAgendaEntry } from '../../../../test-support/eventFactories';
import { buildUser, VIEWER } from '../../../../test-support/factories';
import { buildEvent } from '../../../../test-support/listingFactories';
import { buildProject } from '../../../../test-support/orderFactories';
import { pressButton, pressElement, renderApp } from '../../../../test-support/renderApp';
import { buildBooking } from '../../../../test-support/rentalFactories';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

beforeEach(() => {
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
});

function renderAgenda(entries, conflictDates = []) {
  const findEntries = ({ startDate, endDate }) =>
    entries.filter((entry) => entry.endDate >= startDate && entry.startDate <= endDate);
  return renderApp({
    screenName: 'Agenda',
    routes: {
      'GET /me/agenda': ({ params }) => buildAgenda(findEntries(params), conflictDates),
      'GET /me/agenda/first-date': ({ params }) => ({
        firstDate: findEntries(params)[0]?.startDate ?? null,
      }),
    },
  });
}

test('the current week is requested in the time zone of the device', async () => {
  const { server } = await renderAgenda([]);

  expect(server.getRequests('GET /me/agenda')[0].params).toEqual({
    startDate: '2027-05-10',
    endDate: '2027-05-16',
    timeZone: 'America/Los_Angeles',
  });
});

test('a time zone without an IANA name is sent as its UTC offset', async () => {
  useCalendars.mockReturnValue([{ timeZone: 'GMT-07:00' }]);

  const { server } = await renderAgenda([]);

  expect(server.getRequests('GET /me/agenda')[0].params.timeZone).toBe('Etc/GMT+7');
});

test('an event of three days is listed on each of them', async () => {
  const event = buildEvent({
    startsAt: Date.parse('2027-05-14T18:00'),
    endsAt: Date.parse('2027-05-16T02:00'),
  });

  await renderAgenda([buildAgendaEntry({ event, startDate: '2027-05-14', endDate: '2027-05-16' })]);

  expect(screen.getByText('6:00 PM · you are the organizer')).toBeOnTheScreen();
  expect(screen.getByText('all day · you are the organizer')).toBeOnTheScreen();
  expect(screen.getByText('until 2:00 AM · you are the organizer')).toBeOnTheScreen();
});

test.each([
  [2, 'Two jobs this day'],
  [3, '3 jobs this day'],
])('a day with %i jobs is marked', async (jobCount, expectedText) => {
  const entries = Array.from({ length: jobCount }, () =>
    buildAgendaEntry({ startDate: '2027-05-12' }),
  );

  await renderAgenda(entries, ['2027-05-12']);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['pick_up', 'renter', 'Pick up: Tent'],
  ['return', 'renter', 'Return: Tent'],
  ['pick_up', 'owner', 'Hand over: Tent'],
  ['return', 'owner', 'Take back: Tent'],
])('a %s entry of the %s reads "%s"', async (kind, party, expectedText) => {
  await renderAgenda([
    buildAgendaEntry({ kind, title: 'Tent', booking: buildBooking({ [party]: VIEWER }) }),
  ]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a project entry names the other party and the price', async () => {
  const project = buildProject({
    performer: VIEWER,
    client: buildUser({ displayName: 'Taras M.' }),
    price: 3000,
  });

  await renderAgenda([buildAgendaEntry({ kind: 'project', project })]);

  expect(screen.getByText('Project with Taras M. · ₴3,000')).toBeOnTheScreen();
});

test('the list starts on the selected day', async () => {
  await renderAgenda([
    buildAgendaEntry({ title: 'Rehearsal', startDate: '2027-05-11' }),
    buildAgendaEntry({ title: 'Concert', startDate: '2027-05-15' }),
  ]);

  await pressElement('tab', 'Thursday, May 13');

  expect(screen.queryByText('Rehearsal')).toBeNull();
  expect(screen.getByText('Concert')).toBeOnTheScreen();
});

test('a week with only earlier entries leads to the next entry', async () => {
  await renderAgenda([
    buildAgendaEntry({ startDate: '2027-05-11' }),
    buildAgendaEntry({ startDate: '2027-05-19' }),
  ]);

  await pressElement('tab', 'Thursday, May 13');

  expect(await screen.findByRole('button', { name: 'Go to May 19' })).toBeOnTheScreen();
});

test('the entries of a week end with the way to the next entry', async () => {
  await renderAgenda([
    buildAgendaEntry({ startDate: '2027-05-16' }),
    buildAgendaEntry({ startDate: '2027-05-17' }),
  ]);

  expect(await screen.findByRole('button', { name: 'Go to May 17' })).toBeOnTheScreen();
});

test('an agenda without any entry leads to the events', async () => {
  await renderAgenda([]);

  expect(await screen.findByRole('button', { name: 'Browse events' })).toBeOnTheScreen();
});

test.each([
  ['Previous week', '2027-05-05'],
  ['Next week', '2027-05-19'],
  ['Go to September 4', '2027-09-04'],
])('"%s" shows an entry on %s', async (buttonName, startDate) => {
  await renderAgenda([buildAgendaEntry({ title: 'Concert', startDate })]);

  await pressButton(buttonName);

  expect(await screen.findByText('Concert')).toBeOnTheScreen();
});
