import type { EventResponse } from '../../api/generated';
import { useCityName } from '../../components/cities/cityNames';
import { getLocalEventDates } from '../../components/events/eventSchedule';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';

type EventDetails = Pick<EventResponse, 'startsAt' | 'endsAt' | 'city'>;

export function useEventText() {
  const { formatDateRange, formatDayAndMonth, formatTime } = useTranslation();
  const getCityName = useCityName();

  function formatEventDates(event: EventDetails): string {
    const { startDate, endDate } = getLocalEventDates(event);
    return formatDateRange(startDate, endDate);
  }

  function formatDayAndTime(instant: number): string {
    return `${formatDayAndMonth(instant)}, ${formatTime(instant)}`;
  }

  function formatEventTimes(event: EventDetails): string {
    const { startDate, endDate } = getLocalEventDates(event);
    const formatInstant = startDate === endDate ? formatTime : formatDayAndTime;
    return `${formatInstant(event.startsAt)} – ${formatInstant(event.endsAt)}`;
  }

  function formatDatesAndCity(event: EventDetails): string {
    return joinDetails(formatEventDates(event), getCityName(event.city));
  }

  return { formatEventDates, formatEventTimes, formatDatesAndCity };
}
