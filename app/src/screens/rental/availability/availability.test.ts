import { getBookableRange } from './availability';

test.each([
  ['missing dates', {}],
  ['text that is no date', { startDate: 'soon', endDate: '2027-07-03' }],
  ['a day that does not exist', { startDate: '2027-06-31', endDate: '2027-07-03' }],
  ['reversed dates', { startDate: '2027-07-03', endDate: '2027-07-01' }],
  ['past dates', { startDate: '2027-05-01', endDate: '2027-05-09' }],
  ['dates beyond the calendar', { startDate: '2030-07-01', endDate: '2030-07-03' }],
])('nothing is selected for %s', (_title, range) => {
  expect(getBookableRange(range)).toBeNull();
});

test('a range that has begun starts today', () => {
  expect(getBookableRange({ startDate: '2027-05-08', endDate: '2027-05-12' })).toEqual({
    startDate: '2027-05-10',
    endDate: '2027-05-12',
  });
});
