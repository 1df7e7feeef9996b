import type { ErrorResponse } from './generated';

/** A failure without an answer from the API, and therefore without a translated message. */
interface TransportError {
  code: 'offline' | 'server_error' | 'session_changed';
  message?: undefined;
  fields?: undefined;
}

export type ApiError = ErrorResponse | TransportError;

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && !('stack' in error);
}

export function getErrorCode(error: unknown): ApiError['code'] | undefined {
  return isApiError(error) ? error.code : undefined;
}
