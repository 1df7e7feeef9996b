import { userDataErased } from './actions';
import { signedIn, tokenRestored } from './auth';
import type { AppThunk } from './rootReducer';
import { accountApi } from '../api/account';
import { baseApi } from '../api/baseApi';
import type { SignInResponse } from '../api/generated';

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { tokenStorage }) => {
    // The iOS keychain survives a reinstall, so a token counts only beside its stored account.
    if (!getState().auth.account) return tokenStorage.deleteToken();
    const token = await tokenStorage.loadToken();
    if (token) dispatch(tokenRestored(token));
  };
}

export function startSession(response: SignInResponse): AppThunk {
  return async (dispatch, getState, { tokenStorage }) => {
    if (getState().auth.dataOwnerId !== response.user.id) dispatch(userDataErased());
    await tokenStorage.saveToken(response.token);
    dispatch(baseApi.util.resetApiState());
    dispatch(signedIn(response));
  };
}

/** Deletes the token and the cache, which are useless once the server rejects the token. */
export function discardSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.deleteToken();
  };
}

export function eraseLocalData(): AppThunk {
  return async (dispatch, _getState, { photoService }) => {
    dispatch(userDataErased());
    await dispatch(discardSession());
    await photoService.eraseLocalPhotos();
  };
}

export function signOut(): AppThunk {
  return async (dispatch) => {
    // The result is ignored: signing out must also work offline.
    await dispatch(accountApi.endpoints.revokeAuthSession.initiate());
    await dispatch(eraseLocalData());
  };
}
