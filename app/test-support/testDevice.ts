import { CACHE_WRITE_INTERVAL_MILLISECONDS } from '../src/store/cachePersistence';
import { startSession } from '../src/store/session';
import { loadStore } from '../src/store/store';
import { buildPage, VIEWER } from './factories';
import { createFakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';

const CITIES = [
  { ukName: 'Київ', enName: 'Kyiv', otherSpellings: ['Kiev'] },
  { ukName: 'Львів', enName: 'Lviv', otherSpellings: [] },
];

function buildDefaultRoutes(account) {
  return {
    'GET /me': account,
    'PATCH /me': ({ body }) => ({ ...account, ...body }),
    'GET /cities': buildPage(CITIES),
    'GET /services': buildPage(),
    'GET /conversations': buildPage(),
    'GET /me/favorite-ids': { listingIds: [] },
    'GET /me/saved-searches': buildPage(),
    'GET /me/unread-message-count': { unreadCount: 0 },
    'GET /me/action-counts': { orders: 0, offers: 0, applications: 0, projects: 0, bookings: 0 },
  };
}

function createTokenStorage() {
  let storedToken = null;
  return {
    loadToken: async () => storedToken,
    saveToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createConnectivityMonitor() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    checkConnection() {},
    setOnline: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
  };
}

/** Creates fake services and a store that is signed in as `account`, unless that is null. */
export async function createTestDevice({
  account = VIEWER,
  routes = {},
  services: serviceOverrides = {},
} = {}) {
  const server = createFakeServer({ ...buildDefaultRoutes(account), ...routes });
  const services = {
    apiUrl: 'http://api.test',
    httpClient: server.httpClient,
    socket: createFakeSocket(),
    tokenStorage: createTokenStorage(),
    revocationStorage: createTokenStorage(),
    connectivityMonitor: createConnectivityMonitor(),
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    fileSharer: { eraseSharedFiles: jest.fn() },
    photoService: { eraseLocalPhotos: async () => {} },
    pushService: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      register: async () => null,
      onReceive: () => () => {},
    },
    ...serviceOverrides,
  };
  const store = await loadStore(services);
  if (account) await store.dispatch(startSession({ token: 'token', user: account }));
  return { server, services, store };
}

/** Lets redux-persist write its pending changes. It takes one interval for each changed field. */
export function flushStorage() {
  return jest.advanceTimersByTimeAsync(2 * CACHE_WRITE_INTERVAL_MILLISECONDS);
}
