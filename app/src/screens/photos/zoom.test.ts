import { clampZoom, NO_ZOOM, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const LANDSCAPE_PHOTO = { width: 1600, height: 1200 };

test('scaling keeps the pixel under the focus stationary', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [50, 5],
])('a factor of %d gives the limit scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('the offset ends at the edge of the photo', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, LANDSCAPE_PHOTO, VIEWPORT).x).toBe(200);
});

test('a photo stays centered on an axis that it does not overflow', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, LANDSCAPE_PHOTO, VIEWPORT).y).toBe(0);
});
