import { createSlice } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';

const { onOnline, onOffline } = baseApi.internalActions;

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(onOnline, () => ({ isOnline: true }))
      .addCase(onOffline, () => ({ isOnline: false })),
});
