import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPage, buildUser, VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { buildService } from '../../../test-support/listingFactories';
import { buildProject } from '../../../test-support/orderFactories';
import { buildPhotoUrl } from '../../../test-support/photos';
import { flushUpdates, pressButton, renderApp } from '../../../test-support/renderApp';

const PROFILE = buildUser({
  bio: null,
  skills: [],
  portfolio: [],
  roles: ['client', 'performer'],
  serviceCount: 0,
  eventCount: 0,
  equipmentCount: 0,
});

function renderProfile(fields = {}, routes = {}) {
  const profile = { ...PROFILE, ...fields };
  return renderApp({
    screenName: 'PublicProfile',
    params: { userId: profile.id },
    routes: { [`GET /users/${profile.id}`]: profile, ...routes },
  });
}

async function blockUser() {
  await pressButton('More actions');
  await pressButton('Block');
  await pressButton('Block');
}

test('the rating shows with its review count', async () => {
  await renderProfile({ rating: 4.9, reviewCount: 38 });

  expect(screen.getByText('4.9')).toBeOnTheScreen();
  expect(screen.getByText('38 reviews')).toBeOnTheScreen();
});

test('the header shows the name once it has scrolled away', async () => {
  await renderProfile();

  await fireEvent.scroll(screen.getByText(PROFILE.displayName), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getAllByRole('heading', { name: PROFILE.displayName })).toHaveLength(2);
});

test('pull to refresh shows a service that was published meanwhile', async () => {
  const { server } = await renderProfile({ serviceCount: 1 });
  server.routes[`GET /users/${PROFILE.id}`] = { ...PROFILE, serviceCount: 2 };
  server.routes['GET /services'] = buildPage([buildService({ title: 'DJ for parties' })]);

  await act(() => RefreshControl.latestRef.props.onRefresh());
  await flushUpdates();

  expect(await screen.findByText('DJ for parties')).toBeOnTheScreen();
});

test('the services section lists the services of this user', async () => {
  const services = [buildService({ owner: PROFILE }), buildService({ title: 'DJ for parties' })];

  await renderProfile(
    { serviceCount: 1 },
    {
      'GET /services': ({ params }) =>
        buildPage(services.filter(({ ownerId }) => ownerId === params.ownerId)),
    },
  );

  expect(await screen.findByText('Wedding photography')).toBeOnTheScreen();
  expect(screen.queryByText('DJ for parties')).toBeNull();
});

test('a profile without listings and reviews has an empty state', async () => {
  await renderProfile();

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('"All" opens the whole portfolio', async () => {
  await renderProfile({ portfolio: ['a', 'b', 'c', 'd', 'e'].map(buildPhotoUrl) });

  await pressButton('All 5');

  expect(screen.getByRole('button', { name: 'Photo 5 of 5' })).toBeOnTheScreen();
});

test('"Message" opens a conversation without a context', async () => {
  const { server } = await renderProfile();

  await pressButton('Message');

  expect(server.getRequests('POST /conversations')[0].body).toEqual({ participantId: PROFILE.id });
});

test('blocking the user leaves the profile', async () => {
  await renderProfile({}, { [`PUT /me/blocks/${PROFILE.id}`]: '' });

  await blockUser();

  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
});

describe('a profile opened from a service', () => {
  async function openProfileFromService() {
    const service = buildService({ owner: PROFILE });
    await renderApp({
      screenName: 'ServiceDetail',
      params: { serviceId: service.id },
      routes: {
        [`GET /services/${service.id}`]: service,
        [`GET /users/${PROFILE.id}`]: PROFILE,
        [`PUT /me/blocks/${PROFILE.id}`]: '',
        'POST /reports': { id: 'report' },
      },
    });
    await pressButton(new RegExp(PROFILE.displayName));
  }

  test('blocking the user also leaves the service', async () => {
    await openProfileFromService();

    await blockUser();

    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
  });

  test('reporting the user also leaves the service', async () => {
    await openProfileFromService();

    await pressButton('More actions');
    await pressButton('Report');
    await pressButton('Spam');
    await pressButton('Report');

    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
  });
});

test('blocking the other party of a project returns to the project', async () => {
  const project = buildProject({ performer: PROFILE, performerId: PROFILE.id });
  await renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: project.id },
    routes: {
      [`GET /projects/${project.id}`]: project,
      [`GET /users/${PROFILE.id}`]: PROFILE,
      [`PUT /me/blocks/${PROFILE.id}`]: '',
    },
  });
  await pressButton(/Performer/);

  await blockUser();

  expect(screen.getByText('Agreed price')).toBeOnTheScreen();
});

test('a block is confirmed with a toast', async () => {
  await renderProfile({}, { [`PUT /me/blocks/${PROFILE.id}`]: '' });

  await blockUser();

  expect(screen.getByText('User blocked')).toBeOnTheScreen();
});

test('the menu offers to report the user', async () => {
  await renderProfile();

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
});

test('the viewer’s own profile has "Edit profile" instead of "Message"', async () => {
  await renderProfile({ id: VIEWER.id });

  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a deleted user shows as no longer available', async () => {
  await renderProfile(
    {},
    { [`GET /users/${PROFILE.id}`]: buildErrorReply(404, { code: 'not_found' }) },
  );

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
