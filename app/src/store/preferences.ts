import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '../i18n/language';
import { userDataErased } from './actions';
import { signedIn } from './auth';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => ({ language: getDeviceLanguage(), isOrderAlertDismissed: false }),
  reducers: {
    languageSelected(state, { payload: language }: PayloadAction<Language>) {
      state.language = language;
    },
    orderAlertDismissed(state) {
      state.isOrderAlertDismissed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) => {
        if (user.isOnboarded) state.language = user.language;
      })
      .addCase(userDataErased, (state) => {
        state.isOrderAlertDismissed = false;
      }),
});

export const { languageSelected, orderAlertDismissed } = preferencesSlice.actions;
