import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { userDataErased } from './actions';
import { accountApi } from '../api/account';
import { sessionExpired } from '../api/client';
import type { AccountResponse, SignInResponse } from '../api/generated';

export interface AuthState {
  /** Stored in TokenStorage, never by redux-persist. */
  token: string | null;
  account: AccountResponse | null;
  /** The user whose drafts and unsent messages are on this device. It outlives their token. */
  dataOwnerId: string | null;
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
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, { payload: account }) => {
          state.account = account;
        },
      ),
});

export const { tokenRestored, signedIn } = authSlice.actions;
