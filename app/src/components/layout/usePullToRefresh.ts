import { useState } from 'react';

import { isApiError } from '../../api/errors';
import { useColors } from '../../theme/useColors';
import { useErrorToast } from '../feedback/useErrorToast';

/**
 * Returns the props of a RefreshControl that spins until `refresh` settles. `refresh` resolves to
 * the result of one refetch or an array of them; a failed one shows as a toast.
 */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const colors = useColors();
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = [await refresh?.()].flat() as ({ error?: unknown } | undefined)[];
    setIsRefreshing(false);
    const error = results.map((result) => result?.error).find(isApiError);
    if (error) showErrorToast(error);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.textMuted,
    // Android ignores `tintColor`.
    colors: [colors.accentText],
    progressBackgroundColor: colors.surface,
  };
}
