import { createPriceFormatters, parsePrice } from './prices';

test.each([
  ['99,50', 'en', 99.5],
  ['99.50', 'uk', 99.5],
  ['1 250,50', 'uk', 1250.5],
  ['1\u00A0250 грн', 'uk', 1250],
  ['1,500', 'en', 1500],
  ['₴1,250.50', 'en', 1250.5],
])('parses "%s" in %s as %d', (text, language, expectedPrice) => {
  expect(parsePrice(text, language)).toBe(expectedPrice);
});

test.each([
  ['1,2,3', 'en'],
  ['1,500', 'uk'],
  ['1.500', 'en'],
  ['-5', 'en'],
  ['1e3', 'en'],
])('rejects "%s" in %s', (text, language) => {
  expect(parsePrice(text, language)).toBeUndefined();
});

test.each([
  [1500, 'en', '₴1,500'],
  [1500, 'uk', '1\u00A0500\u00A0₴'],
  [99.5, 'uk', '99,50\u00A0₴'],
])('formats %d in %s as "%s"', (price, language, expectedText) => {
  expect(createPriceFormatters(language).formatPrice(price)).toBe(expectedText);
});

test.each([
  [1500, 'en', 'uk'],
  [1250.5, 'en', 'uk'],
  [1250.5, 'uk', 'en'],
])('a field filled with %d in %s parses in %s', (price, draftLanguage, language) => {
  const text = createPriceFormatters(draftLanguage).formatPriceInput(price);

  expect(parsePrice(text, language)).toBe(price);
});
