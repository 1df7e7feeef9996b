import { baseApi } from '../api/baseApi';
import type { SignInResponse } from '../api/generated';
import { userDataErased } from './actions';
import { signedIn, tokenRestored } from './auth';
import type { AppThunk } from './rootReducer';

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
    const { dataOwnerId } = getState().auth;
    if (dataOwnerId !== response.user.id) {
      dispatch(userDataErased());
      if (dataOwnerId) await dispatch(eraseLocalFiles());
    }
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
  return async (dispatch) => {
    dispatch(userDataErased());
    await dispatch(discardSession());
    await dispatch(eraseLocalFiles());
  };
}

function eraseLocalFiles(): AppThunk {
  return async (_dispatch, _getState, { fileSharer, photoService }) => {
    fileSharer.eraseSharedFiles();
    await photoService.eraseLocalPhotos();
  };
}

export function signOut(): AppThunk {
  return async (dispatch, getState, { revocationStorage }) => {
    const { token } = getState().auth;
    if (token) await revocationStorage.saveToken(token);
    await dispatch(eraseLocalData());
    await dispatch(revokeSignedOutSession());
  };
}

/** Ends the session on the server, which stops its pushes. A failure keeps the token for a retry. */
export function revokeSignedOutSession(): AppThunk {
  return async (_dispatch, _getState, { httpClient, revocationStorage }) => {
    const token = await revocationStorage.loadToken();
    if (!token) return;
    // `sendRequest` would send the token of the current session instead.
    const response = await httpClient
      .delete('/auth/session', {
        headers: { Authorization: `Bearer ${token}` },
        validateStatus: (status) => status < 300 || status === 401,
      })
      .catch(() => null);
    if (response) await revocationStorage.deleteToken();
  };
}
