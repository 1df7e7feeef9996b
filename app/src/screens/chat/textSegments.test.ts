import { splitTextAtLinks } from './textSegments';

function findUrls(text) {
  return splitTextAtLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.com/album?id=1.', 'https://example.com/album?id=1'],
  ['(http://example.com)', 'http://example.com'],
  ['Портфоліо: example.com.ua/фото', 'https://example.com.ua/фото'],
])('finds the web link in "%s"', (text, expectedUrl) => {
  expect(findUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'javascript:alert(1)',
  'file:///photo.jpg',
  'ftp://example.com',
  'sprava://orders/1',
  'mailto:olena@example.com',
  'olena@example.com',
])('leaves "%s" as plain text', (text) => {
  expect(findUrls(text)).toEqual([]);
});

test('the segments add up to the original text', () => {
  const text = '🎉 example.com і\nhttps://example.org/a, дякую';

  expect(
    splitTextAtLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
