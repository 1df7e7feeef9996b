import { shallowEqual } from 'react-redux';

import { getPageItems, isPages } from '../api/pagination';
import { useAppSelector } from './hooks';
import type { RootState } from './rootReducer';

function findNewestListItem(state: RootState, id: string) {
  const matches = Object.values(state.api.queries).flatMap((entry) => {
    if (!isPages(entry?.data)) return [];
    const item = getPageItems(entry.data).find((candidate) => candidate.id === id);
    return item ? [{ currentData: item, fulfilledTimeStamp: entry.fulfilledTimeStamp ?? 0 }] : [];
  });
  return matches.sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)[0];
}

/**
 * Gives the detail `query` the cached list item with `id` until it has data of its own, so that a
 * screen opens at once and offline. A list item has the same schema as its resource's detail.
 */
export function useListItemFallback<Query extends { currentData?: { id: string } }>(
  query: Query,
  id: string,
): Query {
  const fallback = useAppSelector(
    (state) => (query.currentData ? undefined : findNewestListItem(state, id)),
    shallowEqual,
  );
  return { ...query, ...fallback };
}
