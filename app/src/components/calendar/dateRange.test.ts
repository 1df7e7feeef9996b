import {
  getNextMonthStart,
  getPreviousMonthStart,
  isRowEnd,
  isRowStart,
  removePastDays,
  selectDate,
} from './dateRange';

test.each([
  ['one tap selects one day', ['07-05'], '07-05', '07-05'],
  ['a later day extends the range', ['06-29', '07-02'], '06-29', '07-02'],
  ['an earlier day starts a new range', ['07-05', '07-02'], '07-02', '07-02'],
  ['a third tap starts a new range', ['07-01', '07-03', '07-09'], '07-09', '07-09'],
])('%s', (_title, tappedDays, expectedStart, expectedEnd) => {
  const range = tappedDays.map((day) => `2027-${day}`).reduce(selectDate, null);

  expect(range).toEqual({ startDate: `2027-${expectedStart}`, endDate: `2027-${expectedEnd}` });
});

describe.each([
  ['2027-01-01', '2027-02-01'],
  ['2027-02-01', '2027-03-01'],
  ['2027-12-01', '2028-01-01'],
])('the months of %s and %s', (earlierStart, laterStart) => {
  test('are one step forward apart', () => {
    expect(getNextMonthStart(earlierStart)).toBe(laterStart);
  });

  test('are one step back apart', () => {
    expect(getPreviousMonthStart(laterStart)).toBe(earlierStart);
  });
});

test.each([
  [
    'keeps a future range',
    '2027-05-11',
    '2027-05-12',
    { startDate: '2027-05-11', endDate: '2027-05-12' },
  ],
  [
    'starts a current range today',
    '2027-05-08',
    '2027-05-12',
    { startDate: '2027-05-10', endDate: '2027-05-12' },
  ],
  ['drops a past range', '2027-05-08', '2027-05-09', null],
])('removePastDays %s', (_name, startDate, endDate, expected) => {
  expect(removePastDays({ startDate, endDate })).toEqual(expected);
});

test.each([
  ['a Monday', '2027-06-07', true],
  ['the first day of a month', '2027-06-01', true],
  ['another Tuesday', '2027-06-08', false],
])('isRowStart of %s (%s) is %s', (_description, date, expected) => {
  expect(isRowStart(date)).toBe(expected);
});

test.each([
  ['a Sunday', '2027-06-06', true],
  ['the last day of a month', '2027-06-30', true],
  ['another Wednesday', '2027-06-23', false],
])('isRowEnd of %s (%s) is %s', (_description, date, expected) => {
  expect(isRowEnd(date)).toBe(expected);
});
