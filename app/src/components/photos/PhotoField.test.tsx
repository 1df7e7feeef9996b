import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildErrorReply, NETWORK_FAILURE } from '../../../test-support/fakeServer';
import { buildService } from '../../../test-support/listingFactories';
import {
  buildPhotoUrl,
  createPhotoService,
  createUploadRoute,
  pickFromLibrary,
} from '../../../test-support/photos';
import {
  fillField,
  pressButton,
  pressTabBarItem,
  renderApp,
} from '../../../test-support/renderApp';

const SAVED_PHOTOS = [buildPhotoUrl('first'), buildPhotoUrl('second')];
const MISSING_UPLOAD_REPLY = buildErrorReply(422, {
  code: 'invalid_input',
  fields: { 'photos.1': 'This photo is no longer available.' },
});

function waitForever() {
  return new Promise(() => {});
}

async function renderEditor({
  photos = [],
  uploadReply = createUploadRoute(),
  saveReply,
  ...photoOptions
} = {}) {
  const service = buildService({ owner: VIEWER, photos });
  const saveRoute = `PATCH /services/${service.id}`;
  const { server, services } = await renderApp({
    screenName: 'EditService',
    params: { serviceId: service.id },
    services: { photoService: createPhotoService(photoOptions), openSystemSettings: jest.fn() },
    routes: {
      [`GET /services/${service.id}`]: service,
      [saveRoute]: saveReply ?? service,
      'POST /media': uploadReply,
    },
  });
  return { server, services, getSavedValues: () => server.getRequests(saveRoute).at(-1)?.body };
}

test('picked photos are saved in the order of selection', async () => {
  const { getSavedValues } = await renderEditor({ photoCount: 2 });

  await pickFromLibrary();
  await pressButton('Save');

  expect(getSavedValues().photos).toEqual([buildPhotoUrl('upload-1'), buildPhotoUrl('upload-2')]);
});

test('the compressed copy is uploaded instead of the original', async () => {
  const { server } = await renderEditor();

  await pickFromLibrary();

  expect(server.getRequests('POST /media')[0].body.getAll('file')).toEqual(['file:///0.heic.jpg']);
});

test('photos beyond the limit are not added', async () => {
  await renderEditor({ photos: SAVED_PHOTOS, photoCount: 9 });

  await pickFromLibrary();

  expect(screen.getByText('8 of 8')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('each photo shows its own progress', async () => {
  const { server } = await renderEditor({ photoCount: 2, uploadReply: waitForever });
  server.httpClient.interceptors.request.use((config) => {
    config.onUploadProgress?.({ progress: 0.4 });
    return config;
  });

  await pickFromLibrary();

  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test.each([
  ['running', waitForever, 'Wait until the photos have uploaded.'],
  ['failed', NETWORK_FAILURE, 'A photo did not upload. Retry or remove it.'],
])('a %s upload blocks the form with the reason', async (_state, uploadReply, message) => {
  const { getSavedValues } = await renderEditor({ uploadReply });
  await pickFromLibrary();

  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSavedValues()).toBeUndefined();
});

test('retrying a failed upload keeps the typed text', async () => {
  const { server, getSavedValues } = await renderEditor({ uploadReply: NETWORK_FAILURE });
  await fillField('Description', 'Two cameras');
  await pickFromLibrary();
  server.routes['POST /media'] = createUploadRoute();

  await pressButton('Retry the upload');
  await pressButton('Save');

  expect(getSavedValues()).toMatchObject({
    description: 'Two cameras',
    photos: [buildPhotoUrl('upload-1')],
  });
});

test('a photo that is removed during its upload stays removed', async () => {
  const upload = Promise.withResolvers();
  const { getSavedValues } = await renderEditor({ uploadReply: () => upload.promise });
  await pickFromLibrary();

  await pressButton('Remove photo 1');
  upload.resolve({ url: buildPhotoUrl('late') });
  await pressButton('Save');

  expect(getSavedValues().photos).toEqual([]);
});

test('an unreadable file is marked as unavailable', async () => {
  await renderEditor({ compressPhoto: () => Promise.reject(new Error('Decoding failed')) });

  await pickFromLibrary();

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

test('choosing the cover moves the photo to index 0', async () => {
  const { getSavedValues } = await renderEditor({ photos: SAVED_PHOTOS });

  await pressButton('Photo 2 of 2');
  await pressButton('Make it the cover');
  await pressButton('Save');

  expect(getSavedValues().photos).toEqual(SAVED_PHOTOS.toReversed());
});

test('only the photo whose upload the server has deleted is marked', async () => {
  await renderEditor({ photos: SAVED_PHOTOS, saveReply: MISSING_UPLOAD_REPLY });

  await pressButton('Save');

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 2' })).toBeEnabled();
});

test('removing the marked photo keeps the others', async () => {
  const { getSavedValues } = await renderEditor({
    photos: SAVED_PHOTOS,
    saveReply: MISSING_UPLOAD_REPLY,
  });
  await pressButton('Save');

  await pressButton('Remove photo 2');
  await pressButton('Save');

  expect(getSavedValues().photos).toEqual([SAVED_PHOTOS[0]]);
});

test('a denied camera permission leads to the system settings', async () => {
  const { services } = await renderEditor({ pickPhotos: async () => 'permissionDenied' });

  await pressButton('Add photos');
  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a failure of the picker shows a toast', async () => {
  await renderEditor({ pickPhotos: () => Promise.reject(new Error('No camera')) });

  await pickFromLibrary();

  expect(screen.getByRole('alert')).toHaveTextContent('Could not get the photo. Try again.');
});

test('a draft that was closed during an upload offers a retry', async () => {
  await renderApp({
    screenName: 'NewOrder',
    services: { photoService: createPhotoService() },
    routes: { 'POST /media': waitForever },
  });
  await pickFromLibrary();

  await pressButton('Close');
  await pressTabBarItem('Orders');
  await pressButton('New order');

  expect(screen.getByRole('button', { name: 'Retry the upload' })).toBeOnTheScreen();
});
