import type { EventResponse } from '../../api/generated';
import { type CalendarDate, getKyivDate, getLocalDate } from '../../i18n/calendarDates';

type EventTimes = Pick<EventResponse, 'startsAt' | 'endsAt'>;

export function getEventState({ status, endsAt }: Pick<EventResponse, 'status' | 'endsAt'>) {
  if (status === 'cancelled') return 'cancelled';
  return endsAt > Date.now() ? 'scheduled' : 'ended';
}

/** `endsAt` is exclusive: an event that ends at midnight does not occupy the next day. */
function getEventDates(
  { startsAt, endsAt }: EventTimes,
  getDate: (instant: number) => CalendarDate,
) {
  return { startDate: getDate(startsAt), endDate: getDate(endsAt - 1) };
}

/** Returns the first and last day of `event` in the device's time zone. */
export function getLocalEventDates(event: EventTimes) {
  return getEventDates(event, getLocalDate);
}

/** Returns the first and last day of `event` in Kyiv, the time zone of orders and bookings. */
export function getKyivEventDates(event: EventTimes) {
  return getEventDates(event, getKyivDate);
}
