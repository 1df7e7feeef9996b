import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser, VIEWER } from '../../test-support/factories';
import { buildErrorReply, NETWORK_FAILURE } from '../../test-support/fakeServer';
import { createTestDevice, flushStorage } from '../../test-support/testDevice';
import { accountApi } from '../api/account';
import { baseApi } from '../api/baseApi';
import { draftSaved } from './drafts';
import { signOut, startSession } from './session';
import { loadStore } from './store';

const DRAFT = { values: { title: 'Unsent title' } };

async function readStorage() {
  await flushStorage();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function expireSessionWithDraft() {
  const device = await createTestDevice({
    routes: { 'GET /me': buildErrorReply(401, { code: 'unauthenticated' }) },
  });
  device.store.dispatch(draftSaved({ key: 'order', ...DRAFT }));
  await device.store.dispatch(accountApi.endpoints.getAccount.initiate());
  return device;
}

test('a restart restores the session', async () => {
  const { services } = await createTestDevice();
  await flushStorage();

  const restartedStore = await loadStore(services);

  expect(restartedStore.getState().auth).toMatchObject({ token: 'token', account: VIEWER });
});

test('the token is not written to AsyncStorage', async () => {
  await createTestDevice();

  expect(await readStorage()).not.toContain('token');
});

test('a token that outlived a reinstall does not sign in', async () => {
  const { services } = await createTestDevice({ account: null });
  await services.tokenStorage.saveToken('token-of-previous-installation');

  const store = await loadStore(services);

  expect(store.getState().auth.token).toBeNull();
});

test('a 401 deletes the stored token', async () => {
  const { services } = await expireSessionWithDraft();

  expect(await services.tokenStorage.loadToken()).toBeNull();
});

test('a draft survives a 401 for the same user', async () => {
  const { store } = await expireSessionWithDraft();

  await store.dispatch(startSession({ token: 'new-token', user: VIEWER }));

  expect(store.getState().drafts.byKey).toEqual({ order: DRAFT });
});

test('a draft is erased when another user signs in after a 401', async () => {
  const { store } = await expireSessionWithDraft();

  await store.dispatch(startSession({ token: 'new-token', user: buildUser() }));

  expect(await readStorage()).not.toContain(DRAFT.values.title);
});

test('signing out without a network erases the account and its drafts', async () => {
  const { store } = await createTestDevice({ routes: { 'DELETE /auth/session': NETWORK_FAILURE } });
  store.dispatch(draftSaved({ key: 'order', ...DRAFT }));
  await store.dispatch(accountApi.endpoints.getAccount.initiate());
  await flushStorage();

  await store.dispatch(signOut());

  expect(await readStorage()).not.toMatch(/Unsent title|maria@example\.com/);
});

test('signing out erases shared calendar files', async () => {
  const { services, store } = await createTestDevice();

  await store.dispatch(signOut());

  expect(services.fileSharer.eraseSharedFiles).toHaveBeenCalled();
});

test('signing out erases local photos', async () => {
  const { services, store } = await createTestDevice();
  services.photoService.eraseLocalPhotos = jest.fn();

  await store.dispatch(signOut());

  expect(services.photoService.eraseLocalPhotos).toHaveBeenCalled();
});

test('a slow response for the previous user is discarded', async () => {
  const slowResponse = Promise.withResolvers();
  const { store } = await createTestDevice({ routes: { 'PATCH /me': () => slowResponse.promise } });
  store.dispatch(accountApi.endpoints.updateAccount.initiate({ accountUpdateRequest: {} }));
  await store.dispatch(signOut());
  await store.dispatch(startSession({ token: 'other-token', user: buildUser() }));

  slowResponse.resolve(VIEWER);

  expect(await readStorage()).not.toContain(VIEWER.email);
});

test('local photos are erased when another user signs in after a 401', async () => {
  const { services, store } = await expireSessionWithDraft();
  services.photoService.eraseLocalPhotos = jest.fn();

  await store.dispatch(startSession({ token: 'new-token', user: buildUser() }));

  expect(services.photoService.eraseLocalPhotos).toHaveBeenCalled();
});

test('a slow fetch of the account does not undo a later update', async () => {
  const slowResponse = Promise.withResolvers();
  const { store } = await createTestDevice({ routes: { 'GET /me': () => slowResponse.promise } });
  const accountRequest = store.dispatch(accountApi.endpoints.getAccount.initiate());
  await store.dispatch(
    accountApi.endpoints.updateAccount.initiate({ accountUpdateRequest: { bio: 'Updated' } }),
  );

  slowResponse.resolve(VIEWER);
  await accountRequest;

  expect(store.getState().auth.account.bio).toBe('Updated');
});

describe('the session of an offline sign-out', () => {
  /** Signs out without a network; `revokedTokens` then collects what the server receives. */
  async function signOutOffline() {
    const device = await createTestDevice({ routes: { 'DELETE /auth/session': NETWORK_FAILURE } });
    await device.store.dispatch(signOut());
    await flushStorage();
    const revokedTokens = [];
    device.server.routes['DELETE /auth/session'] = ({ headers }) =>
      revokedTokens.push(headers.Authorization);
    return { ...device, revokedTokens };
  }

  async function restoreConnection(store) {
    store.dispatch(baseApi.internalActions.onOnline());
    await flushStorage();
  }

  test('is revoked once over two reconnections', async () => {
    const { store, revokedTokens } = await signOutOffline();

    await restoreConnection(store);
    await restoreConnection(store);

    expect(revokedTokens).toEqual(['Bearer token']);
  });

  test('is revoked after a restart', async () => {
    const { services, revokedTokens } = await signOutOffline();

    await loadStore(services);
    await flushStorage();

    expect(revokedTokens).toEqual(['Bearer token']);
  });

  test('is revoked with its own token while the next user is signed in', async () => {
    const { store, revokedTokens } = await signOutOffline();
    await store.dispatch(startSession({ token: 'other-token', user: buildUser() }));

    await restoreConnection(store);

    expect(revokedTokens).toEqual(['Bearer token']);
  });
});
