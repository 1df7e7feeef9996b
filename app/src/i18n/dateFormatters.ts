import { type CalendarDate, getLocalDate } from './calendarDates';
import { type Language, LOCALES } from './language';

/** A calendar date, or an instant in epoch milliseconds that shows in the device's time zone. */
type DateValue = CalendarDate | number;

const DATE_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  uk: { day: '2-digit', month: '2-digit', year: 'numeric' },
  en: { day: 'numeric', month: 'long', year: 'numeric' },
};

const TIME_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  uk: { hour: '2-digit', minute: '2-digit' },
  en: { hour: 'numeric', minute: '2-digit' },
};

/** Returns the UTC instant that reads the same as `value` does on the device's clock. */
function convertToWallClock(value: DateValue): number {
  if (typeof value === 'string') return Date.parse(value);
  return value - new Date(value).getTimezoneOffset() * 60_000;
}

function createFormatter(language: Language, options: Intl.DateTimeFormatOptions) {
  // Constructing a format is slow on Hermes. A UTC format stays valid if the device changes zone.
  let format: Intl.DateTimeFormat | undefined;
  return (value: DateValue): string => {
    format ??= new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
    return format.format(convertToWallClock(value));
  };
}

export function createDateFormatters(language: Language) {
  const formatDate = createFormatter(language, DATE_OPTIONS[language]);
  const formatClockTime = createFormatter(language, TIME_OPTIONS[language]);
  const formatDayAndMonth = createFormatter(language, { day: 'numeric', month: 'long' });
  const formatDayAndShortMonth = createFormatter(language, { day: 'numeric', month: 'short' });
  const formatDateWithoutYear = createFormatter(language, {
    ...DATE_OPTIONS[language],
    year: undefined,
  });
  const formatMonth = createFormatter(language, { month: 'long' });
  const formatShortWeekday = createFormatter(language, { weekday: 'short' });

  /** Keeps "PM" on the line of its hour. */
  function formatTime(value: DateValue): string {
    return formatClockTime(value).replace(/\s/g, '\u00A0');
  }

  function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
    if (startDate === endDate) return formatDate(startDate);
    const [startYear, startMonth] = startDate.split('-');
    const [endYear, endMonth, endDay] = endDate.split('-');
    if (startYear !== endYear) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
    if (language === 'en' && startMonth === endMonth) {
      return `${formatDateWithoutYear(startDate)} – ${Number(endDay)}, ${endYear}`;
    }
    return `${formatDateWithoutYear(startDate)} – ${formatDate(endDate)}`;
  }

  return {
    formatDate,
    formatTime,
    formatDateRange,
    formatDayAndMonth,
    formatShortMonth: createFormatter(language, { month: 'short' }),
    formatWeekday: createFormatter(language, { weekday: 'long' }),
    formatShortWeekday: (date: CalendarDate) =>
      capitalizeText(formatShortWeekday(date).slice(0, 2)),
    formatMonthAndYear: (date: CalendarDate) =>
      `${capitalizeText(formatMonth(date))} ${date.slice(0, 4)}`,
    /** Formats `instant` as a time if it is today, and as a date otherwise. */
    formatTimeOrDate: (instant: number) =>
      isToday(instant) ? formatTime(instant) : formatDate(instant),
    /** As formatTimeOrDate, without the year. */
    formatRecentInstant: (instant: number) =>
      isToday(instant) ? formatTime(instant) : formatDayAndShortMonth(instant),
  };
}

function isToday(instant: number): boolean {
  return getLocalDate(instant) === getLocalDate();
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
