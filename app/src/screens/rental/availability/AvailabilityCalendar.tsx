import type { AvailabilityResponse } from '../../../api/generated';
import type { DayNote } from '../../../components/calendar/CalendarDay';
import type { DateRange } from '../../../components/calendar/dateRange';
import { RangeCalendar } from '../../../components/calendar/RangeCalendar';
import { type QueryResult, QueryState } from '../../../components/feedback/QueryState';
import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { showToast } from '../../../components/feedback/toast';
import type { CalendarDate } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import { getLastBookableDate, useShortageText } from './availability';

const CALENDAR_HEIGHT = 320;

interface AvailabilityCalendarProps {
  query: QueryResult<AvailabilityResponse>;
  range: DateRange | null;
  onChange: (range: DateRange) => void;
}

export function AvailabilityCalendar({ query, range, onChange }: AvailabilityCalendarProps) {
  const { t } = useTranslation();
  const getShortageText = useShortageText();

  function getDayNote(availability: AvailabilityResponse, date: CalendarDate): DayNote | undefined {
    const quantity = availability.days.find((day) => day.date === date)?.availableQuantity;
    if (quantity === undefined || quantity === availability.quantity) return undefined;
    if (quantity <= 0)
      return { isUnavailable: true, description: t('bookings.calendar.unavailable') };
    const caption = t('bookings.calendar.unitsLeftCaption', { quantity });
    return { caption, description: caption };
  }

  return (
    <QueryState query={query} skeleton={<SkeletonBlock height={CALENDAR_HEIGHT} />} isCompact>
      {(availability) => (
        <RangeCalendar
          range={range}
          onChange={onChange}
          maximumDate={getLastBookableDate()}
          getDayNote={(date) => getDayNote(availability, date)}
          onUnavailablePress={(date) =>
            showToast('error', getShortageText({ date, availableQuantity: 0 }))
          }
        />
      )}
    </QueryState>
  );
}
