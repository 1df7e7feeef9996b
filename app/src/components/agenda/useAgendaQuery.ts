import { useCalendars } from 'expo-localization';

import { useGetAgendaQuery, useGetFirstAgendaDateQuery } from '../../api/agenda';
import { addDays, type CalendarDate } from '../../i18n/calendarDates';

const LOOKAHEAD_DAY_COUNT = 365;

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

/** Returns the first day after `date` that has an entry: null if none does, undefined if unknown. */
export function useNextAgendaDate(date: CalendarDate): CalendarDate | null | undefined {
  const [{ timeZone }] = useCalendars();
  const { currentData } = useGetFirstAgendaDateQuery({
    startDate: addDays(date, 1),
    endDate: addDays(date, LOOKAHEAD_DAY_COUNT),
    timeZone: getIanaTimeZone(timeZone),
  });
  return currentData?.firstDate;
}
