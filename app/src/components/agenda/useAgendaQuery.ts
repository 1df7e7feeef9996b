import { useCalendars } from 'expo-localization';

import { useGetAgendaQuery } from '../../api/agenda';
import type { CalendarDate } from '../../i18n/calendarDates';

/** Fetches the agenda with each event assigned to its days in the device's time zone. */
export function useAgendaQuery(startDate: CalendarDate, endDate: CalendarDate) {
  const [{ timeZone }] = useCalendars();
  return useGetAgendaQuery({ startDate, endDate, timeZone: timeZone ?? undefined });
}
