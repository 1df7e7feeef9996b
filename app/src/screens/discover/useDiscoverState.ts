import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { ListingSearch } from '../../api/discovery';
import type { ListingType, SavedSearchCreateRequest } from '../../api/generated';
import { removePastDays } from '../../components/calendar/dateRange';
import { useAccount } from '../../store/hooks';
import {
  getDateRange,
  LISTING_TYPES,
  NO_DATES,
  omitEmptyValues,
  pickCriteria,
} from './searchCriteria';

export const DEBOUNCE_MILLISECONDS = 250;

/** `listingType` alone opens its segment as the user left it; any criterion replaces its search. */
export type DiscoverTabParams = SavedSearchCreateRequest & Partial<EventPlanLink>;

/** The event whose plan the bookings from the Equipment segment will join. */
export interface EventPlanLink {
  eventId: string;
  eventTitle?: string;
}

interface SegmentState {
  /** The content of the search field, which `search.query` follows after a pause in typing. */
  text: string;
  search: ListingSearch;
  planLink?: EventPlanLink;
}

function applyText(segment: SegmentState): SegmentState {
  const query = segment.text.trim().replace(/\s+/g, ' ');
  return { ...segment, search: omitEmptyValues({ ...segment.search, query }) };
}

function buildSegmentState({ eventId, eventTitle, ...criteria }: DiscoverTabParams): SegmentState {
  // A saved search or an event that has begun can name days that can no longer be booked.
  const dates = removePastDays(getDateRange(criteria)) ?? NO_DATES;
  return {
    text: criteria.query ?? '',
    search: pickCriteria({ ...criteria, ...dates }),
    planLink: eventId ? { eventId, eventTitle } : undefined,
  };
}

/** Keeps one search per segment. The returned functions change that of the selected segment. */
export function useDiscoverState(params: DiscoverTabParams | undefined) {
  const { city } = useAccount();
  const [selectedType, setSelectedType] = useState<ListingType>('service');
  const [visitedTypes, setVisitedTypes] = useState(() => new Set([selectedType]));
  const [editedSegments, setEditedSegments] = useState<Partial<Record<ListingType, SegmentState>>>(
    {},
  );
  const [appliedParams, setAppliedParams] = useState<DiscoverTabParams>();

  function getSegment(listingType: ListingType, segments = editedSegments): SegmentState {
    return segments[listingType] ?? { text: '', search: { listingType, city } };
  }

  function updateSegment(
    listingType: ListingType,
    update: (segment: SegmentState) => SegmentState,
  ) {
    setEditedSegments((segments) => ({
      ...segments,
      [listingType]: update(getSegment(listingType, segments)),
    }));
  }

  function selectType(listingType: ListingType) {
    setSelectedType(listingType);
    setVisitedTypes((types) => new Set(types).add(listingType));
  }

  const applyTextAfterPause = useDebouncedCallback(
    (listingType: ListingType) => updateSegment(listingType, applyText),
    DEBOUNCE_MILLISECONDS,
  );

  // The parameters of a deep link are arbitrary text.
  if (params && params !== appliedParams && LISTING_TYPES.includes(params.listingType)) {
    setAppliedParams(params);
    selectType(params.listingType);
    const hasCriteria = Object.keys(params).length > 1;
    if (hasCriteria) updateSegment(params.listingType, () => buildSegmentState(params));
  }

  return {
    selectedSegment: getSegment(selectedType),
    visitedSegments: [...visitedTypes].map((listingType) => getSegment(listingType)),
    selectType,
    typeText(text: string) {
      updateSegment(selectedType, (segment) => ({ ...segment, text }));
      applyTextAfterPause(selectedType);
    },
    submitText(text: string) {
      updateSegment(selectedType, (segment) => applyText({ ...segment, text }));
    },
    /** Replaces the filters and the sort order; the query stays that of the search field. */
    setFilters(search: ListingSearch) {
      updateSegment(selectedType, (segment) => applyText({ ...segment, search }));
    },
    removePlanLink() {
      updateSegment(selectedType, (segment) => ({ ...segment, planLink: undefined }));
    },
  };
}
