import { type ApiError, isApiError } from '../../api/errors';
import { type Translate, useTranslation } from '../../i18n/useTranslation';
import { showToast } from './toast';

export function getErrorMessage(error: ApiError, t: Translate): string {
  const [fieldMessage] = Object.values(error.fields ?? {});
  return (
    fieldMessage ??
    error.message ??
    t(error.code === 'offline' ? 'common.offline.toast' : 'common.serverError')
  );
}

/** Returns a function that shows an ApiError as a toast, and rethrows any other error. */
export function useErrorToast() {
  const { t } = useTranslation();
  return function showErrorToast(error: unknown): void {
    if (!isApiError(error)) throw error;
    if (error.code === 'session_changed') return;
    showToast(error.code === 'offline' ? 'offline' : 'error', getErrorMessage(error, t));
  };
}
