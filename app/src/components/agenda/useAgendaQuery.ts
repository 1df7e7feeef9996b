import { useCalendars } from 'expo-localization';

import { useGetAgendaQuery } from '../../api/agenda';
import type { CalendarDate } from '../../i18n/calendarDates';

/** Returns `timeZone` if it is an IANA name, and otherwise the zone with the nearest UTC offset. */
function getIanaTimeZone(timeZone: string | null): string {
  if (timeZone?.includes('/')) return timeZone;
  // Both `getTimezoneOffset` and the Etc/GMT names count westward from UTC.
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/** Fetches the agenda with each event assigned to its days in the device's time zone. */
export function useAgendaQuery(startDate: CalendarDate, endDate: CalendarDate) {
  const [{ timeZone }] = useCalendars();
  return useGetAgendaQuery({ startDate, endDate, timeZone: getIanaTimeZone(timeZone) });
}
