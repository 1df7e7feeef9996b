import { countDays, getKyivDate, getLocalDate, getLocalNoon } from './calendarDates';
import { createDateFormatters } from './dateFormatters';

test.each([
  ['2027-06-09T20:59:00Z', '2027-06-09'],
  ['2027-06-09T21:30:00Z', '2027-06-10'],
  ['2027-03-27T21:30:00Z', '2027-03-27'],
  ['2027-03-28T21:30:00Z', '2027-03-29'],
  ['2027-10-31T21:30:00Z', '2027-10-31'],
])('at %s the date in Kyiv is %s', (instant, expectedDate) => {
  expect(getKyivDate(Date.parse(instant))).toBe(expectedDate);
});

test.each([
  ['2027-03-27', '2027-03-29'],
  ['2027-10-30', '2027-11-01'],
])('counts three days from %s to %s despite the clock change', (startDate, endDate) => {
  expect(countDays(startDate, endDate)).toBe(3);
});

test('a calendar date survives the round trip through a picker instant', () => {
  expect(getLocalDate(getLocalNoon('2027-07-01'))).toBe('2027-07-01');
});

test.each([
  ['uk', '12.05.2025'],
  ['en', 'May 12, 2025'],
])('formats a calendar date in %s as %s', (language, expectedText) => {
  expect(createDateFormatters(language).formatDate('2025-05-12')).toBe(expectedText);
});

test('formats an instant in the time zone of the device', () => {
  expect(createDateFormatters('uk').formatTime(Date.parse('2027-07-01T02:05:00Z'))).toBe('19:05');
});

test.each([
  ['en', '2027-07-01', '2027-07-03', 'July 1 – 3, 2027'],
  ['en', '2027-06-29', '2027-07-02', 'June 29 – July 2, 2027'],
  ['uk', '2027-07-01', '2027-07-03', '01.07 – 03.07.2027'],
  ['uk', '2027-12-31', '2028-01-01', '31.12.2027 – 01.01.2028'],
])('formats a range in %s from %s to %s', (language, startDate, endDate, expectedText) => {
  expect(createDateFormatters(language).formatDateRange(startDate, endDate)).toBe(expectedText);
});

test('a time has no line break before PM', () => {
  const instant = new Date(2027, 5, 19, 14).getTime();

  expect(createDateFormatters('en').formatTime(instant)).toBe('2:00\u00A0PM');
});
