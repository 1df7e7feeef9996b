import type { ReactNode } from 'react';

import { getErrorCode } from '../../api/errors';
import { ErrorState } from './ErrorState';
import { useReportFetchTime } from './OfflineStrip';
import { Skeleton } from './Skeleton';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Sizes the error for a section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data outranks a failed refetch, unless the resource is no longer available. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return getErrorCode(error) === 'not_found' ? undefined : currentData;
}

/** Renders the loading, error or content state of `query`. */
export function QueryState<Data>({ query, skeleton, isCompact, children }: QueryStateProps<Data>) {
  const { error, isFetching, fulfilledTimeStamp, refetch } = query;
  const data = getVisibleData(query);
  useReportFetchTime(fulfilledTimeStamp);

  if (data !== undefined) return children(data);
  if (error && !isFetching)
    return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  return <Skeleton>{skeleton}</Skeleton>;
}
