import AsyncStorage from '@react-native-async-storage/async-storage';

import { NETWORK_FAILURE } from '../../test-support/fakeServer';
import { buildOrder } from '../../test-support/orderFactories';
import { createTestDevice, flushStorage } from '../../test-support/testDevice';
import { generatedApi } from '../api/generated';
import { MAX_CACHE_BYTES } from './cachePersistence';
import { draftSaved } from './drafts';
import { signOut } from './session';
import { loadStore } from './store';

const CACHE_KEY = 'persist:cache';
const { getOrder } = generatedApi.endpoints;

function fetchOrder({ server, store }, order, reply = order) {
  server.routes[`GET /orders/${order.id}`] = reply;
  return store.dispatch(getOrder.initiate({ orderId: order.id }, { forceRefetch: true }));
}

async function restartApp({ services }) {
  await flushStorage();
  return (await loadStore(services)).getState();
}

function selectOrderQuery(state, order) {
  return getOrder.select({ orderId: order.id })(state);
}

function cacheLongOrders({ store }, count) {
  const orders = Array.from({ length: count }, () => buildOrder({ description: 'ї'.repeat(3000) }));
  store.dispatch(
    generatedApi.util.upsertQueryEntries(
      orders.map((order) => ({
        endpointName: 'getOrder',
        arg: { orderId: order.id },
        value: order,
      })),
    ),
  );
}

test.each([
  ['pending', () => new Promise(() => {})],
  ['failed', NETWORK_FAILURE],
])('data whose refetch was %s at shutdown is ready after a restart', async (_state, reply) => {
  const device = await createTestDevice();
  const order = buildOrder();
  await fetchOrder(device, order);
  fetchOrder(device, order, reply);

  const state = await restartApp(device);

  expect(selectOrderQuery(state, order)).toMatchObject({ status: 'fulfilled', data: order });
});

test('a first request that was pending at shutdown starts anew after a restart', async () => {
  const device = await createTestDevice();
  const order = buildOrder();
  fetchOrder(device, order, () => new Promise(() => {}));

  const state = await restartApp(device);

  expect(selectOrderQuery(state, order).status).toBe('uninitialized');
});

test('the stored cache stays bounded after 1,000 long listings', async () => {
  cacheLongOrders(await createTestDevice(), 1000);
  await flushStorage();

  expect(Buffer.byteLength(await AsyncStorage.getItem(CACHE_KEY))).toBeLessThanOrEqual(
    MAX_CACHE_BYTES,
  );
});

test('a full cache keeps the most recent listing', async () => {
  const device = await createTestDevice();
  cacheLongOrders(device, 1000);
  await flushStorage();
  const recentOrder = buildOrder({ description: 'ї'.repeat(3000) });
  await fetchOrder(device, recentOrder);

  const state = await restartApp(device);

  expect(selectOrderQuery(state, recentOrder).data).toEqual(recentOrder);
});

test('a damaged cache costs no draft', async () => {
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  const device = await createTestDevice();
  device.store.dispatch(draftSaved({ key: 'order', values: { title: 'Unsent title' } }));
  await flushStorage();
  await AsyncStorage.setItem(CACHE_KEY, '{"queries":');

  const state = await restartApp(device);

  expect(state.drafts.byKey.order.values.title).toBe('Unsent title');
});

test('a minute with a response every second writes the cache twice', async () => {
  const device = await createTestDevice();
  await flushStorage();
  AsyncStorage.setItem.mockClear();

  setInterval(() => fetchOrder(device, buildOrder()), 1000);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(AsyncStorage.setItem.mock.calls.filter(([key]) => key === CACHE_KEY)).toHaveLength(2);
});

test('moving to the background writes the cache at once', async () => {
  const device = await createTestDevice();
  const order = buildOrder();
  await fetchOrder(device, order);

  device.store.dispatch(generatedApi.internalActions.onFocusLost());

  expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(order.id);
});

test('signing out erases the stored cache at once', async () => {
  const device = await createTestDevice();
  const order = buildOrder();
  await fetchOrder(device, order);
  await flushStorage();

  await device.store.dispatch(signOut());

  expect(await AsyncStorage.getItem(CACHE_KEY)).not.toContain(order.id);
});
