import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildPhotoUrl } from '../../../test-support/photos';
import { renderApp } from '../../../test-support/renderApp';

const URLS = ['first', 'second', 'third'].map(buildPhotoUrl);

function renderViewer(params = {}) {
  return renderApp({
    screenName: 'PhotoViewer',
    params: { urls: URLS, initialIndex: 1, ...params },
  });
}

function getPhotoSource() {
  return screen.getByLabelText('Photo 2 of 3').props.source[0];
}

function failPhotoLoad() {
  return fireEvent(screen.getByLabelText('Photo 2 of 3'), 'error', {
    nativeEvent: { error: 'Timeout' },
  });
}

test('the viewer opens the full photo at initialIndex', async () => {
  await renderViewer();

  expect(getPhotoSource().uri).toBe(URLS[1]);
});

test('swiping updates the counter', async () => {
  await renderViewer();
  const { width, height } = Dimensions.get('window');

  await fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: 2 * width },
      contentSize: { width: 3 * width, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

test('a private photo is requested with the token', async () => {
  await renderViewer({ isPrivate: true });

  expect(getPhotoSource().headers).toEqual({ Authorization: 'Bearer token' });
});

test('a public photo is requested without the token', async () => {
  await renderViewer();

  expect(getPhotoSource().headers).toBeUndefined();
});

test('a smaller version replaces a photo that fails to load', async () => {
  await renderViewer();

  await failPhotoLoad();

  expect(getPhotoSource().uri).toBe('http://api.test/media/second.medium.webp');
});

test('an error shows once every version has failed', async () => {
  await renderViewer();

  await failPhotoLoad();
  await failPhotoLoad();
  await failPhotoLoad();

  expect(screen.getByText('Could not load this photo.')).toBeOnTheScreen();
});
