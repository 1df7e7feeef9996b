import { useState } from 'react';

import { useColors } from '../../theme/useColors';

/** Returns the props of a RefreshControl that spins until `refresh` settles. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh, tintColor: colors.textMuted };
}
