import type { ListingSearch } from '../../api/discovery';
import type { SavedSearchCreateRequest } from '../../api/generated';
import type { DateRange } from '../../components/calendar/dateRange';
import { addDays, countDays, getKyivDate, getWeekStart } from '../../i18n/calendarDates';

export const LISTING_TYPES = ['service', 'order', 'event', 'equipment'] as const;
export const NO_DATES = { startDate: null, endDate: null };

/** Gives equal searches one cache key, so that removing a filter offline finds the cached list. */
export function omitEmptyValues(search: ListingSearch): ListingSearch {
  const entries = Object.entries(search).filter(([, value]) => value || value === 0);
  return { ...Object.fromEntries(entries), listingType: search.listingType };
}

/** Returns the fields of a search or a saved search that decide which listings match. */
export function pickCriteria(search: ListingSearch): SavedSearchCreateRequest {
  return omitEmptyValues({
    listingType: search.listingType,
    query: search.query,
    category: search.category,
    city: search.city,
    priceMin: search.priceMin,
    priceMax: search.priceMax,
    startDate: search.startDate,
    endDate: search.endDate,
    isOpportunity: search.isOpportunity,
  });
}

export function hasCriteriaBesides(search: ListingSearch, ignoredName: 'query' | 'city'): boolean {
  return Object.keys(pickCriteria(search)).some(
    (name) => name !== 'listingType' && name !== ignoredName,
  );
}

export function getDateRange({ startDate, endDate }: ListingSearch): DateRange | null {
  return startDate && endDate && countDays(startDate, endDate) > 0 ? { startDate, endDate } : null;
}

/** Returns the coming Saturday and Sunday; on a Sunday, that day alone. */
export function getWeekendRange(): DateRange {
  const today = getKyivDate();
  const sunday = addDays(getWeekStart(today), 6);
  return { startDate: today === sunday ? sunday : addDays(sunday, -1), endDate: sunday };
}
