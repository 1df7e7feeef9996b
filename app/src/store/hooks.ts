import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AccountResponse } from '../api/generated';
import type { RootState } from './rootReducer';
import type { AppDispatch, AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}

/** Returns the signed-in user. The screens that call it unmount in the render that signs out. */
export function useAccount(): AccountResponse {
  const account = useAppSelector((state) => state.auth.account);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
