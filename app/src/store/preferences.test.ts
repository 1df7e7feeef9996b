import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestDevice, flushStorage } from '../../test-support/testDevice';
import { orderAlertDismissed } from './preferences';
import { signOut } from './session';
import { loadStore } from './store';

test('a dismissal of the order alert survives a restart', async () => {
  const { services, store } = await createTestDevice();
  store.dispatch(orderAlertDismissed());
  await flushStorage();

  const restartedStore = await loadStore(services);

  expect(restartedStore.getState().preferences.isOrderAlertDismissed).toBe(true);
});

test('signing out resets a dismissal of the order alert', async () => {
  const { store } = await createTestDevice();
  store.dispatch(orderAlertDismissed());

  await store.dispatch(signOut());

  expect(store.getState().preferences.isOrderAlertDismissed).toBe(false);
});

test('stored preferences with only a language get the other defaults', async () => {
  await AsyncStorage.setItem(
    'persist:preferences',
    JSON.stringify({ language: '"uk"', _persist: '{"version":1,"rehydrated":true}' }),
  );

  const { store } = await createTestDevice({ account: null });

  expect(store.getState().preferences).toMatchObject({
    language: 'uk',
    isOrderAlertDismissed: false,
  });
});
