import { createAction, type Dispatch } from '@reduxjs/toolkit';
import { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { Language } from '../i18n/language';
import type { AppServices } from '../services/AppServices';
import { type ApiError, isApiError } from './errors';

/** The part of the store's state that requests depend on. */
interface RequestState {
  auth: { token: string | null };
  preferences: { language: Language };
  connectivity: { isOnline: boolean };
}

export interface RequestContext {
  services: AppServices;
  getState: () => RequestState;
  dispatch: Dispatch;
}

type RequestResult<Data> =
  { data: Data; error?: undefined } | { error: ApiError; data?: undefined };

/** The server rejected the current token. */
export const sessionExpired = createAction('api/sessionExpired');

export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  { services, getState, dispatch }: RequestContext,
): Promise<RequestResult<Data>> {
  const { auth, preferences, connectivity } = getState();
  if (!connectivity.isOnline) return { error: { code: 'offline' } };

  const result = await services.httpClient
    .request<Data>({
      ...config,
      headers: {
        ...config.headers,
        'Accept-Language': preferences.language,
        Authorization: auth.token ? `Bearer ${auth.token}` : undefined,
      },
    })
    .then(
      ({ data }): RequestResult<Data> => ({ data }),
      (error): RequestResult<Data> => ({ error: convertToApiError(error) }),
    );

  if (getState().auth.token !== auth.token) return { error: { code: 'session_changed' } };
  if (result.error?.code === 'unauthenticated' && auth.token) dispatch(sessionExpired());
  if (result.error?.code === 'offline') services.connectivityMonitor.checkConnection();
  return result;
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  if (!error.response) return { code: 'offline' };
  return isApiError(error.response.data) ? error.response.data : { code: 'server_error' };
}
