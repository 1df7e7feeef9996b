import { useGetAvailabilityQuery } from '../../../api/equipment';
import type { DayAvailabilityResponse } from '../../../api/generated';
import { type DateRange, removePastDays } from '../../../components/calendar/dateRange';
import { addDays, type CalendarDate, countDays, getKyivDate } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';

const CALENDAR_DAY_COUNT = 548;

export function getLastBookableDate(): CalendarDate {
  return addDays(getKyivDate(), CALENDAR_DAY_COUNT - 1);
}

/** Fetches all bookable days at once, so that changing the month or the range needs no request. */
export function useAvailabilityQuery(equipmentId: string) {
  return useGetAvailabilityQuery({
    equipmentId,
    startDate: getKyivDate(),
    endDate: getLastBookableDate(),
  });
}

/** Returns the days of `range` that have not passed. A link or an old draft can hold any dates. */
export function getBookableRange(range: Partial<DateRange> | null): DateRange | null {
  const { startDate = '', endDate = '' } = range ?? {};
  const isValid =
    countDays(startDate, endDate) >= 1 &&
    [startDate, endDate].every((date) => addDays(date, 0) === date);
  if (!isValid || endDate > getLastBookableDate()) return null;
  return removePastDays({ startDate, endDate });
}

/** Returns a function that words a shortage as the server's refusal does. */
export function useShortageText() {
  const { t, formatDate } = useTranslation();
  return function getShortageText({ date, availableQuantity }: DayAvailabilityResponse): string {
    return availableQuantity > 0
      ? t('bookings.shortage.unitsLeft', { date: formatDate(date), count: availableQuantity })
      : t('bookings.shortage.noUnitsLeft', { date: formatDate(date) });
  };
}
