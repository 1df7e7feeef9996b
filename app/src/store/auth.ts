import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountApi } from '../api/account';
import { sessionExpired } from '../api/client';
import type { AccountResponse, SignInResponse } from '../api/generated';
import { userDataErased } from './actions';

interface AuthState {
  /** Stored in TokenStorage, never by redux-persist. */
  token: string | null;
  account: AccountResponse | null;
  /** The user whose drafts and unsent messages are on this device. It outlives their token. */
  dataOwnerId: string | null;
  /** The `getAccount` request that started after the last update, and so cannot undo it. */
  accountRequestId?: string;
}

const initialState: AuthState = { token: null, account: null, dataOwnerId: null };

const { getAccount, updateAccount } = accountApi.endpoints;

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    tokenRestored(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
    },
    signedIn(state, { payload: { token, user } }: PayloadAction<SignInResponse>) {
      state.token = token;
      state.account = user;
      state.dataOwnerId = user.id;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataErased, () => initialState)
      .addCase(sessionExpired, ({ dataOwnerId }) => ({ ...initialState, dataOwnerId }))
      .addMatcher(getAccount.matchPending, (state, { meta }) => {
        state.accountRequestId = meta.requestId;
      })
      .addMatcher(getAccount.matchFulfilled, (state, { meta, payload: account }) => {
        if (meta.requestId === state.accountRequestId) state.account = account;
      })
      .addMatcher(updateAccount.matchFulfilled, (state, { payload: account }) => {
        state.account = account;
        state.accountRequestId = undefined;
      }),
});

export const { tokenRestored, signedIn } = authSlice.actions;
