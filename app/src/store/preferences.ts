import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '../i18n/language';
import { signedIn } from './auth';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => ({ language: getDeviceLanguage() }),
  reducers: {
    languageSelected(state, { payload: language }: PayloadAction<Language>) {
      state.language = language;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { user } }) => {
      if (user.isOnboarded) state.language = user.language;
    }),
});

export const { languageSelected } = preferencesSlice.actions;
