import { joinDetails } from './joinDetails';

test('missing details are omitted', () => {
  expect(joinDetails(null, 'Kyiv', false, '', undefined)).toBe('Kyiv');
});

test('a date has no line breaks', () => {
  expect(joinDetails('Kyiv', 'June 12, 2027')).toBe('Kyiv · June\u00A012,\u00A02027');
});

test('other text can wrap between its words', () => {
  expect(joinDetails('Photographer for a wedding')).toBe('Photographer for a wedding');
});
