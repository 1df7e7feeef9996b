import { fireEvent, screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildPhotoUrl } from '../../../test-support/photos';
import { renderApp } from '../../../test-support/renderApp';

function renderAvatar() {
  const account = { ...VIEWER, avatarUrl: buildPhotoUrl('avatar') };
  return renderApp({ account, screenName: 'EditProfile' });
}

function failPhotoLoad() {
  return fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'Timeout' } });
}

test('initials replace an avatar that fails to load', async () => {
  await renderAvatar();

  await failPhotoLoad();

  expect(screen.getByText('MH', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a photo that failed offline loads again on reconnect', async () => {
  const { setOnline } = await renderAvatar();
  await setOnline(false);
  await failPhotoLoad();

  await setOnline(true);

  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});
