import { addDays, type CalendarDate, getKyivDate, getWeekStart } from '../../i18n/calendarDates';

const LONGEST_MONTH_DAY_COUNT = 31;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the range after a tap on `date`: it extends a single earlier day, or starts anew. */
export function selectDate(range: DateRange | null, date: CalendarDate): DateRange {
  const extendsRange = range && range.startDate === range.endDate && range.startDate < date;
  return { startDate: extendsRange ? range.startDate : date, endDate: date };
}

export function includesDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the part of `range` from today on, or null if none is left. */
export function removePastDays(range: DateRange | null): DateRange | null {
  const today = getKyivDate();
  if (!range || range.endDate < today) return null;
  return range.startDate < today ? { ...range, startDate: today } : range;
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getPreviousMonthStart(monthStart: CalendarDate): CalendarDate {
  return getMonthStart(addDays(monthStart, -1));
}

export function getNextMonthStart(monthStart: CalendarDate): CalendarDate {
  return getMonthStart(addDays(monthStart, LONGEST_MONTH_DAY_COUNT));
}

/** Returns true if `date` is the first day of its row in a month grid. */
export function isRowStart(date: CalendarDate): boolean {
  return date === getWeekStart(date) || date.endsWith('-01');
}

export function isRowEnd(date: CalendarDate): boolean {
  return isRowStart(addDays(date, 1));
}
