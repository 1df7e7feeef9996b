import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

type PersistOptions<State> = Omit<PersistConfig<State>, 'key' | 'storage'> & { version: number };

/**
 * Stores the slice under a key of its own, so that one damaged value costs no other slice its data.
 * When the stored shape changes, increment `version` and pass a `migrate` function.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  options: PersistOptions<State>,
): Reducer<State> {
  // After the default timeout of 5 s, a slow read would overwrite the stored state with an empty one.
  const config = { key: slice.name, storage: AsyncStorage, timeout: 0, ...options };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
