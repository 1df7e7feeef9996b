import { createTranslation } from './useTranslation';

test.each([
  [1, '1 пропозиція'],
  [3, '3 пропозиції'],
  [11, '11 пропозицій'],
  [21, '21 пропозиція'],
])('selects the Ukrainian plural form for %d', (count, expectedText) => {
  expect(createTranslation('uk').t('orders.offerCount', { count })).toBe(expectedText);
});

test('inserts a value that looks like a placeholder as text', () => {
  expect(
    createTranslation('en').t('common.photoPosition', { position: '%{total} $&', total: 2 }),
  ).toBe('Photo %{total} $& of 2');
});

test.each([
  ['en', '5.0'],
  ['uk', '5,0'],
])('formats a rating in %s as %s', (language, expectedText) => {
  expect(createTranslation(language).formatRating(5)).toBe(expectedText);
});
