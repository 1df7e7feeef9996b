import { skipToken } from '@reduxjs/toolkit/query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useCallback, useMemo } from 'react';

import { type Listing, type ListingSearch, useListingsInfiniteQuery } from '../../../api/discovery';
import { getErrorCode } from '../../../api/errors';
import { useGetEventQuery } from '../../../api/events';
import {
  OrderCardListSkeleton,
  PhotoCardListSkeleton,
} from '../../../components/cards/CardSkeletons';
import { ListingCard } from '../../../components/cards/ListingCard';
import { Banner } from '../../../components/feedback/Banner';
import { PagedList } from '../../../components/layout/PagedList';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasCriteriaBesides } from '../searchCriteria';
import type { EventPlanLink } from '../useDiscoverState';
import { SaveSearchBanner } from './SaveSearchBanner';

const LIST_LAYOUTS = {
  service: { rowGap: 'xl', skeleton: <PhotoCardListSkeleton format="wide" /> },
  order: { rowGap: 'md', skeleton: <OrderCardListSkeleton /> },
  event: { rowGap: 'xl', skeleton: <PhotoCardListSkeleton format="banner" /> },
  equipment: { rowGap: 'lg', columnCount: 2, skeleton: <PhotoCardListSkeleton format="tile" /> },
} as const;

interface SearchResultsProps {
  search: ListingSearch;
  planLink: EventPlanLink | undefined;
  isHidden: boolean;
  emptyState: ReactNode;
  onRemovePlanLink: () => void;
}

export function SearchResults({
  search,
  planLink,
  isHidden,
  emptyState,
  onRemovePlanLink,
}: SearchResultsProps) {
  const listingsQuery = useListingsInfiniteQuery(search);
  const activePlanLink = useActivePlanLink(planLink);

  const { startDate, endDate } = search;
  const eventId = activePlanLink?.eventId;
  const bookingDefaults = useMemo(
    () => ({ startDate: startDate ?? undefined, endDate: endDate ?? undefined, eventId }),
    [startDate, endDate, eventId],
  );
  const renderListing = useCallback(
    (listing: Listing) => <ListingCard listing={listing} bookingDefaults={bookingDefaults} />,
    [bookingDefaults],
  );

  function renderHeader() {
    if (activePlanLink) return <PlanBanner planLink={activePlanLink} onRemove={onRemovePlanLink} />;
    const isEmpty = listingsQuery.currentData?.pages[0]?.items.length === 0;
    const offersSaving = isEmpty || hasCriteriaBesides(search, 'city');
    return offersSaving ? <SaveSearchBanner search={search} /> : undefined;
  }

  return (
    <PagedList
      {...LIST_LAYOUTS[search.listingType]}
      query={listingsQuery}
      renderItem={renderListing}
      header={renderHeader()}
      emptyState={emptyState}
      scrollResetKey={JSON.stringify(search, Object.keys(search).sort())}
      isHidden={isHidden}
    />
  );
}

/** Returns `planLink` unless its event has been cancelled or deleted since it opened Discover. */
function useActivePlanLink(planLink: EventPlanLink | undefined): EventPlanLink | undefined {
  const { currentData: event, error } = useGetEventQuery(
    planLink ? { eventId: planLink.eventId } : skipToken,
  );
  return event?.status === 'cancelled' || getErrorCode(error) === 'not_found'
    ? undefined
    : planLink;
}

function PlanBanner({
  planLink: { eventTitle },
  onRemove,
}: {
  planLink: EventPlanLink;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ClipboardList}
      tone="accent"
      message={
        eventTitle ? t('discover.plan.named', { title: eventTitle }) : t('discover.plan.unnamed')
      }
      action={{ label: t('discover.plan.remove'), onPress: onRemove }}
    />
  );
}
