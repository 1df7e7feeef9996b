import { screen } from '@testing-library/react-native';

import {
  buildAgenda,
  buildAgendaEntry,
  buildApplication,
} from '../../../../test-support/eventFactories';
import { buildPage, VIEWER } from '../../../../test-support/factories';
import { buildEvent } from '../../../../test-support/listingFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';

const OPPORTUNITY = buildEvent({ isOpportunity: true, rolesWanted: ['DJ', 'Photographer'] });

function renderEvent(event, { routes = {}, ...options } = {}) {
  return renderApp({
    screenName: 'EventDetail',
    params: { eventId: event.id },
    routes: {
      [`GET /events/${event.id}`]: event,
      [`GET /events/${event.id}/applications`]: buildPage(),
      ...routes,
    },
    ...options,
  });
}

async function renderOwnApplication(status, event = OPPORTUNITY) {
  let application = buildApplication({ event, applicant: VIEWER, status });
  await renderEvent(event, {
    routes: {
      [`GET /events/${event.id}/applications`]: () => buildPage([application]),
      [`POST /applications/${application.id}/withdraw`]: () => {
        application = { ...application, status: 'withdrawn' };
        return application;
      },
    },
  });
}

test.each([
  ['within a day', '2027-06-19T14:00-07:00', '2027-06-19T22:00-07:00', '2:00 PM – 10:00 PM'],
  ['until midnight', '2027-06-19T18:00-07:00', '2027-06-20T00:00-07:00', '6:00 PM – 12:00 AM'],
  [
    'across midnight',
    '2027-06-19T22:00-07:00',
    '2027-06-20T04:00-07:00',
    'June 19, 10:00 PM – June 20, 4:00 AM',
  ],
  [
    'across a clock change',
    '2027-11-06T22:00-07:00',
    '2027-11-07T04:00-08:00',
    'November 6, 10:00 PM – November 7, 4:00 AM',
  ],
])('an event %s shows its local times', async (_name, start, end, expectedText) => {
  await renderEvent(buildEvent({ startsAt: Date.parse(start), endsAt: Date.parse(end) }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cancelled event shows the reason', async () => {
  await renderEvent(buildEvent({ status: 'cancelled', cancelReason: 'Storm warning' }));

  expect(screen.getByText('Event cancelled: Storm warning')).toBeOnTheScreen();
});

test.each([
  ['is not an opportunity', { isOpportunity: false }],
  ['is cancelled', { status: 'cancelled' }],
  ['has ended', { startsAt: Date.UTC(2027, 3, 1), endsAt: Date.UTC(2027, 3, 2) }],
  ['belongs to the viewer', { owner: VIEWER }],
])('an event that %s has no Apply button', async (_name, fields) => {
  await renderEvent(buildEvent({ isOpportunity: true, ...fields }));

  expect(screen.getByText('Organizer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('an application sends the note and the role', async () => {
  const route = `POST /events/${OPPORTUNITY.id}/applications`;
  const { server } = await renderEvent(OPPORTUNITY, { routes: { [route]: buildApplication() } });
  await pressButton('Apply');
  await pressButton('DJ');
  await fillField('Note to the organizer', 'I bring my own decks.');

  await pressButton('Send application');

  expect(server.getRequests(route)[0].body).toEqual({ role: 'DJ', note: 'I bring my own decks.' });
});

test('the application form warns of a job on the day of the event', async () => {
  const agenda = buildAgenda([buildAgendaEntry({ title: 'Jazz night', startDate: '2027-06-19' })]);
  await renderEvent(OPPORTUNITY, { routes: { 'GET /me/agenda': agenda } });

  await pressButton('Apply');

  expect(
    await screen.findByText('You already have a job that day: “Jazz night”.'),
  ).toBeOnTheScreen();
});

test('applying offline shows the offline toast', async () => {
  const { setOnline } = await renderEvent(OPPORTUNITY);
  await setOnline(false);

  await pressButton('Apply');

  expect(screen.getByText('You are offline. Connect to do this.')).toBeOnTheScreen();
});

test('after a withdrawal the applicant can apply again', async () => {
  await renderOwnApplication('accepted');

  await pressButton('Withdraw application');
  await pressButton('Withdraw');

  expect(screen.getByRole('button', { name: 'Apply again' })).toBeOnTheScreen();
});

test('a rejected applicant has no action', async () => {
  await renderOwnApplication('rejected');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Apply|Withdraw/ })).toBeNull();
});

test('"Add to calendar" shares the calendar file of the event', async () => {
  const file = { fileName: 'event.ics', content: 'BEGIN:VCALENDAR' };
  const sharedFiles = [];
  await renderEvent(OPPORTUNITY, {
    routes: { [`GET /events/${OPPORTUNITY.id}/calendar-file`]: file },
    services: { fileSharer: { shareTextFile: async (sharedFile) => sharedFiles.push(sharedFile) } },
  });

  await pressButton('Add to calendar');

  expect(sharedFiles).toEqual([{ ...file, mimeType: 'text/calendar' }]);
});
