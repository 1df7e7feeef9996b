import { type ApiError, isApiError } from '../../api/errors';

const INLINE_ERROR_CODES: ApiError['code'][] = [
  'invalid_input',
  'code_incorrect',
  'code_expired',
  'account_suspended',
  'rate_limited',
];

/** Returns the message of a sign-in error that belongs under the field rather than in a toast. */
export function getInlineError(error: unknown): string | undefined {
  if (!isApiError(error) || !INLINE_ERROR_CODES.includes(error.code)) return undefined;
  return error.fields?.email ?? error.message;
}
