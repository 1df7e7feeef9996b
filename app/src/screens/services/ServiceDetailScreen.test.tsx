import { screen } from '@testing-library/react-native';

import { buildUser, VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { buildService } from '../../../test-support/listingFactories';
import { buildPhotoUrl } from '../../../test-support/photos';
import { pressButton, renderApp } from '../../../test-support/renderApp';

const SERVICE = buildService();
const OWN_SERVICE = buildService({ id: SERVICE.id, owner: VIEWER });
const PATH = `/services/${SERVICE.id}`;

function renderService(reply) {
  return renderApp({
    screenName: 'ServiceDetail',
    params: { serviceId: SERVICE.id },
    routes: { [`GET ${PATH}`]: reply, [`PATCH ${PATH}`]: reply, [`DELETE ${PATH}`]: '' },
  });
}

test('the price shows with its unit', async () => {
  await renderService(SERVICE);

  expect(screen.getByText('₴1,500')).toBeOnTheScreen();
  expect(screen.getByText('per hour')).toBeOnTheScreen();
});

test('a price of 0 reads "Negotiable"', async () => {
  await renderService({ ...SERVICE, price: 0 });

  expect(screen.getByText('Negotiable')).toBeOnTheScreen();
});

test('the performer summary shows the completed projects', async () => {
  await renderService({ ...SERVICE, owner: buildUser({ completedProjectCount: 41 }) });

  expect(screen.getByText('41 projects completed · since 2026')).toBeOnTheScreen();
});

test('a photo opens in the viewer', async () => {
  await renderService({ ...SERVICE, photos: [buildPhotoUrl('cover')] });

  await pressButton('Photo 1 of 1');

  expect(screen.getByLabelText('Photo 1 of 1').props.source[0].uri).toBe(buildPhotoUrl('cover'));
});

test('"Request order" pre-fills a private order for the performer', async () => {
  const { server } = await renderService(SERVICE);

  await pressButton('Request order');
  await pressButton('Send request');

  expect(server.getRequests('POST /orders')[0].body).toMatchObject({
    title: SERVICE.title,
    category: SERVICE.category,
    targetPerformerId: SERVICE.ownerId,
  });
});

test('offline, "Request order" shows the offline toast', async () => {
  const { setOnline } = await renderService(SERVICE);
  await setOnline(false);

  await pressButton('Request order');

  expect(screen.getByRole('alert')).toHaveTextContent('You are offline. Connect to do this.');
});

test('the menu of another user’s service has "Report" instead of "Delete"', async () => {
  await renderService(SERVICE);

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('the owner pauses an active service', async () => {
  const { server } = await renderService(OWN_SERVICE);

  await pressButton('More actions');
  await pressButton('Pause');

  expect(server.getRequests(`PATCH ${PATH}`)[0].body).toEqual({ active: false });
});

test('the owner resumes a paused service', async () => {
  const { server } = await renderService({ ...OWN_SERVICE, active: false });

  await pressButton('Resume');

  expect(server.getRequests(`PATCH ${PATH}`)[0].body).toEqual({ active: true });
});

test('a confirmed deletion leaves the screen', async () => {
  const { server } = await renderService(OWN_SERVICE);

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(server.getRequests(`DELETE ${PATH}`)).toHaveLength(1);
  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
});

test('a deleted service shows as no longer available', async () => {
  await renderService(buildErrorReply(404, { code: 'not_found' }));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('"Retry" loads the service after a server error', async () => {
  const { server } = await renderService(buildErrorReply(502));
  server.routes[`GET ${PATH}`] = SERVICE;

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: SERVICE.title })).toBeOnTheScreen();
});
