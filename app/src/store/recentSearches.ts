import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userDataErased } from './actions';

const MAX_QUERY_COUNT = 8;

const initialState: { queries: string[] } = { queries: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchRecorded(state, { payload: query }: PayloadAction<string>) {
      const otherQueries = state.queries.filter(
        (other) => other.toLowerCase() !== query.toLowerCase(),
      );
      state.queries = [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(userDataErased, () => initialState),
});

export const { searchRecorded, recentSearchesCleared } = recentSearchesSlice.actions;
