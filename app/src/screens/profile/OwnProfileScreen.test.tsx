import { screen } from '@testing-library/react-native';

import { buildPlan } from '../../../test-support/eventFactories';
import { buildPage, VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { buildEquipment, buildEvent, buildService } from '../../../test-support/listingFactories';
import { buildPhotoUrl } from '../../../test-support/photos';
import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';

function renderOwnProfile({
  services = [],
  events = [],
  equipment = [],
  reports = [],
  ...accountFields
} = {}) {
  return renderApp({
    screenName: 'Home',
    params: { screen: 'Profile' },
    account: { ...VIEWER, ...accountFields },
    routes: {
      'GET /me/services': buildPage(services),
      'GET /me/events': buildPage(events),
      'GET /me/equipment': buildPage(equipment),
      'GET /moderation/reports': buildPage(reports),
    },
  });
}

async function deleteOnlyListing() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
}

test('the prompt of a performer without services opens the editor', async () => {
  await renderOwnProfile({ roles: ['client', 'performer'] });

  await pressButton('Add service');

  expect(screen.getByRole('heading', { name: 'New service' })).toBeOnTheScreen();
});

test('a client is offered the performer role before the service editor', async () => {
  await renderOwnProfile({ roles: ['client'] });

  await pressButton(/Offer services/);

  expect(screen.getByText('Turn on the Performer role?')).toBeOnTheScreen();
});

test('without its role a section shows only if it has listings', async () => {
  await renderOwnProfile({ roles: ['client'], services: [buildService()] });

  expect(screen.getByText('My services')).toBeOnTheScreen();
  expect(screen.queryByText('My events')).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])('isModerator=%s gives %i Moderation rows', async (isModerator, expectedRowCount) => {
  await renderOwnProfile({ isModerator });

  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedRowCount);
});

test('the Moderation row counts the open reports', async () => {
  await renderOwnProfile({ isModerator: true, reports: [{ id: 'first' }, { id: 'second' }] });

  expect(screen.getByRole('button', { name: 'Moderation 2' })).toBeOnTheScreen();
});

test('the completion card counts the filled fields', async () => {
  await renderOwnProfile({ bio: 'Photographer', skills: ['Weddings'] });

  expect(screen.getByRole('progressbar', { name: '3 of 5' })).toBeOnTheScreen();
});

test('a client’s profile is complete without skills and a portfolio', async () => {
  await renderOwnProfile({ roles: ['client'], bio: 'Manager', avatarUrl: buildPhotoUrl('avatar') });

  expect(screen.getByText('Manager')).toBeOnTheScreen();
  expect(screen.queryByText('Finish your profile')).toBeNull();
});

test.each([
  ['Published', { services: [buildService()] }],
  ['Paused', { equipment: [buildEquipment({ active: false })] }],
  ['Event cancelled', { events: [buildEvent({ status: 'cancelled' })] }],
  ['Event ended', { events: [buildEvent({ endsAt: Date.UTC(2027, 0, 1) })] }],
  ['2 new applications', { events: [buildEvent({ pendingApplicationCount: 2 })] }],
])('a listing shows the status "%s"', async (status, listings) => {
  await renderOwnProfile(listings);

  expect(screen.getByText(status)).toBeOnTheScreen();
});

test('"Show more" expands a long list', async () => {
  await renderOwnProfile({ services: Array.from({ length: 6 }, () => buildService()) });

  await pressButton('Show more');

  expect(screen.getAllByText('Wedding photography')).toHaveLength(6);
});

test.each([
  ['services', buildService(), 'No services yet'],
  ['equipment', buildEquipment(), 'No equipment yet'],
])('deleting the last of the %s shows the prompt', async (collection, listing, promptTitle) => {
  const { server } = await renderOwnProfile({ [collection]: [listing] });
  server.routes[`DELETE /${collection}/${listing.id}`] = () => {
    server.routes[`GET /me/${collection}`] = buildPage();
    return '';
  };

  await deleteOnlyListing();

  expect(screen.getByText(promptTitle)).toBeOnTheScreen();
});

test('an event is deleted from its menu', async () => {
  const event = buildEvent();
  const { server } = await renderOwnProfile({ events: [event] });
  server.routes[`GET /events/${event.id}/plan`] = buildPlan({ event });

  await deleteOnlyListing();

  expect(server.getRequests(`DELETE /events/${event.id}`)).toHaveLength(1);
});

test('deleting booked equipment offers to pause it', async () => {
  const equipment = buildEquipment();
  const { server } = await renderOwnProfile({ equipment: [equipment] });
  server.routes[`DELETE /equipment/${equipment.id}`] = buildErrorReply(409, {
    code: 'active_bookings_exist',
    message: 'It has approved bookings.',
  });

  await deleteOnlyListing();

  expect(screen.getByText('Pause it instead?')).toBeOnTheScreen();
});

test('an edited bio shows on the profile', async () => {
  await renderOwnProfile();

  await pressButton('Bio');
  await fillField('Bio', 'Natural light only');
  await pressButton('Save');

  expect(screen.getByText('Natural light only')).toBeOnTheScreen();
});
