import { getDateRange, getWeekendRange, omitEmptyValues } from './searchCriteria';

test.each([
  ['a Monday', '2027-05-10T12:00:00Z', '2027-05-15', '2027-05-16'],
  ['a Saturday', '2027-05-15T12:00:00Z', '2027-05-15', '2027-05-16'],
  ['a Sunday', '2027-05-16T12:00:00Z', '2027-05-16', '2027-05-16'],
  ['a Sunday that is Monday in Kyiv', '2027-05-16T21:30:00Z', '2027-05-22', '2027-05-23'],
])('getWeekendRange on %s', (_name, now, startDate, endDate) => {
  jest.setSystemTime(new Date(now));

  expect(getWeekendRange()).toEqual({ startDate, endDate });
});

test.each([
  ['text that is no date', 'soon', 'later'],
  ['a reversed range', '2027-05-12', '2027-05-11'],
  ['a missing end', '2027-05-12', undefined],
])('getDateRange rejects %s', (_name, startDate, endDate) => {
  expect(getDateRange({ listingType: 'event', startDate, endDate })).toBeNull();
});

test('omitEmptyValues keeps a price of 0', () => {
  const search = { listingType: 'service', query: '', city: null, priceMax: 0 };

  expect(omitEmptyValues(search)).toStrictEqual({ listingType: 'service', priceMax: 0 });
});
