import { screen } from '@testing-library/react-native';

import { buildApplication, buildOwnEvent, buildPlan } from '../../../test-support/eventFactories';
import { buildPage } from '../../../test-support/factories';
import { buildEvent } from '../../../test-support/listingFactories';
import { pressButton, pressElement, renderApp } from '../../../test-support/renderApp';

async function renderList(routes) {
  await renderApp({
    screenName: 'Home',
    params: { screen: 'Activity' },
    routes: {
      'GET /me/applications': buildPage(),
      'GET /me/events/awaiting-decision': buildPage(),
      ...routes,
    },
  });
  await pressElement('tab', 'Offers');
  await pressButton('Applications');
}

test.each([
  ['pending', {}, 'Awaiting an answer'],
  ['rejected', {}, 'Declined'],
  ['rejected', { status: 'cancelled' }, 'Event cancelled'],
  ['pending', { startsAt: Date.UTC(2027, 3, 1), endsAt: Date.UTC(2027, 3, 2) }, 'Event ended'],
])('a %s application to an event with %j reads "%s"', async (status, eventFields, expectedText) => {
  const application = buildApplication({ status, event: buildEvent(eventFields) });

  await renderList({ 'GET /me/applications': buildPage([application]) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an event that awaits the organizer opens its applications', async () => {
  const event = buildOwnEvent({ pendingApplicationCount: 1 });
  await renderList({
    'GET /me/events/awaiting-decision': buildPage([event]),
    [`GET /events/${event.id}/plan`]: buildPlan({ event }),
    [`GET /events/${event.id}/applications`]: buildPage([
      buildApplication({ event, note: 'I bring my own decks.' }),
    ]),
  });

  await pressButton(/1 new application/);

  expect(await screen.findByText('I bring my own decks.')).toBeOnTheScreen();
});

test('the empty list suggests browsing events', async () => {
  await renderList({});

  expect(await screen.findByRole('button', { name: 'Browse events' })).toBeOnTheScreen();
});
