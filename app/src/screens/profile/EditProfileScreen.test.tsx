import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import {
  buildPhotoUrl,
  createPhotoService,
  createUploadRoute,
  pickFromLibrary,
} from '../../../test-support/photos';
import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';

async function renderEditor(routes = {}) {
  const { server } = await renderApp({
    screenName: 'EditProfile',
    account: { ...VIEWER, avatarUrl: buildPhotoUrl('avatar') },
    services: { photoService: createPhotoService() },
    routes: { 'POST /media': createUploadRoute(), ...routes },
  });
  return { getSavedValues: () => server.getRequests('PATCH /me')[0].body };
}

test('a picked photo replaces the avatar', async () => {
  const { getSavedValues } = await renderEditor();

  await pickFromLibrary('Change');
  await pressButton('Save');

  expect(getSavedValues().avatarUrl).toBe(buildPhotoUrl('upload-1'));
});

test('a removed avatar is saved as null', async () => {
  const { getSavedValues } = await renderEditor();

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(getSavedValues().avatarUrl).toBeNull();
});

test('an avatar whose upload the server has deleted is marked', async () => {
  await renderEditor({
    'PATCH /me': buildErrorReply(422, { code: 'invalid_input', fields: { avatarUrl: 'Missing.' } }),
  });

  await pressButton('Save');

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

test('picked photos are added to the portfolio', async () => {
  const { getSavedValues } = await renderEditor();

  await pickFromLibrary();
  await pressButton('Save');

  expect(getSavedValues().portfolio).toEqual([buildPhotoUrl('upload-1')]);
});

test('a blank name gets an inline error', async () => {
  await renderEditor();

  await fillField('Name', '  ');
  await pressButton('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});
