import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userDataErased } from './actions';

interface Draft {
  values: Record<string, unknown>;
  /** Set once `values` have been submitted, so that submitting them again creates nothing new. */
  idempotencyKey?: string;
}

const initialState: { byKey: Record<string, Draft> } = { byKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: { key, ...draft } }: PayloadAction<Draft & { key: string }>) {
      state.byKey[key] = draft;
    },
    draftDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
  extraReducers: (builder) => builder.addCase(userDataErased, () => initialState),
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
