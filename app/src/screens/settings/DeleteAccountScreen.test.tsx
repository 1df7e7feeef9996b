import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { pressButton, renderApp } from '../../../test-support/renderApp';
import { flushStorage } from '../../../test-support/testDevice';

const SUMMARY = {
  serviceCount: 1,
  orderCount: 0,
  eventCount: 0,
  equipmentCount: 0,
  offerCount: 0,
  applicationCount: 0,
  projectCount: 2,
  bookingCount: 0,
};

function renderDeletion(deletionReply = '') {
  return renderApp({
    screenName: 'DeleteAccount',
    routes: { 'GET /me/deletion-summary': SUMMARY, 'DELETE /me': deletionReply },
  });
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

test('the confirmation lists the non-zero counts of the summary', async () => {
  await renderDeletion();

  const rows = await screen.findAllByText(/^\d+ /);

  expect(rows.map((row) => row.props.children)).toEqual(['2 active projects', '1 service']);
});

test('deletion returns to Welcome', async () => {
  await renderDeletion();

  await confirmDeletion();

  expect(await screen.findByRole('button', { name: 'Get a sign-in code' })).toBeOnTheScreen();
});

test('deletion erases the user from storage', async () => {
  await renderDeletion();

  await confirmDeletion();
  await act(flushStorage);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(VIEWER.id);
});

test('deletion erases the cached photos', async () => {
  const { services } = await renderDeletion();
  const eraseLocalPhotos = jest.spyOn(services.photoService, 'eraseLocalPhotos');

  await confirmDeletion();

  expect(eraseLocalPhotos).toHaveBeenCalledTimes(1);
});

test('a failed deletion keeps the session', async () => {
  const { services } = await renderDeletion(buildErrorReply(500));

  await confirmDeletion();

  expect(await services.tokenStorage.loadToken()).toBe('token');
});
