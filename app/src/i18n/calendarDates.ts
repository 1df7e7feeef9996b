/** A `YYYY-MM-DD` string. It has no time zone, and compares correctly with `<`. */
export type CalendarDate = string;

const HOUR_MILLISECONDS = 3_600_000;
const DAY_MILLISECONDS = 24 * HOUR_MILLISECONDS;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

function getUtcDate(instant: number): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Kyiv changes its clocks at 01:00 UTC on the last Sunday of the month. */
function getClockChangeInstant(year: number, monthIndex: number): number {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MILLISECONDS;
}

/** Computed without Intl, because some Android versions reject the zone `Europe/Kyiv`. */
export function getKyivDate(instant: number = Date.now()): CalendarDate {
  const year = new Date(instant).getUTCFullYear();
  const isSummerTime =
    instant >= getClockChangeInstant(year, MARCH_INDEX) &&
    instant < getClockChangeInstant(year, OCTOBER_INDEX);
  return getUtcDate(instant + (isSummerTime ? 3 : 2) * HOUR_MILLISECONDS);
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: number = Date.now()): CalendarDate {
  const date = new Date(instant);
  return getUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns noon of `date` in the device's time zone; no clock change moves noon to another day. */
export function getLocalNoon(date: CalendarDate): number {
  const utcDate = new Date(date);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    12,
  ).getTime();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MILLISECONDS);
}

/** Counts both `startDate` and `endDate`. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MILLISECONDS + 1;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}
