/**
 * The README's pictures. Run this file alone, because other captures add listings to the seed,
 * then copy screenshots/readme/ to docs/screenshots/.
 */
import { mkdir, writeFile } from 'node:fs/promises';

import { callApi, getFutureDate, signInByApi } from '../support/api';
import { ROOT_DIRECTORY } from '../support/environment';
import { test } from '../support/fixtures';
import { pressButton } from '../support/screen';
import { waitForContent } from './captureScreen';

const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}screenshots/readme`;

/** Runs in the browser. Returns the base64 WebP of `pngBase64`, outlined and with round corners. */
async function encodeRoundedWebp(pngBase64) {
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${pngBase64}` });
  await image.decode();
  const topInset = 32;
  const { width } = image;
  const height = image.height + topInset;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.roundRect(0, 0, width, height, 48);
  context.clip();
  // The preview has no status bar, so its first pixel's color fills that inset.
  context.drawImage(image, 0, 0, 1, 1, 0, 0, width, topInset);
  context.drawImage(image, 0, topInset);
  context.strokeStyle = '#948B7C80';
  context.lineWidth = 6;
  context.stroke();
  return canvas.toDataURL('image/webp', 0.88).split(',')[1];
}

function captureReadmePicture(name, openScreen) {
  test(`readme-${name}`, { tag: '@state' }, async ({ openApp }) => {
    const page = await openScreen(openApp);
    await waitForContent(page);
    const png = await page.screenshot({ animations: 'disabled' });
    const webpBase64 = await page.evaluate(encodeRoundedWebp, png.toString('base64'));
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.webp`, webpBase64, 'base64');
  });
}

async function findListing(user, collection, query) {
  const { items } = await callApi(user, `GET /${collection}?${new URLSearchParams({ query })}`);
  return items[0];
}

test.use({ deviceScaleFactor: 2 });

captureReadmePicture('discover', async (openApp) =>
  openApp({ user: await signInByApi('client@example.com') }),
);

captureReadmePicture('offers', async (openApp) => {
  const user = await signInByApi('client@example.com');
  const order = await findListing(user, 'orders', 'Photographer for a wedding, 8 hours');
  return openApp({ user, path: `orders/${order.id}` });
});

captureReadmePicture('booking', async (openApp) => {
  const user = await signInByApi('client@example.com');
  const camera = await findListing(user, 'equipment', 'Full-frame camera');
  const dates = new URLSearchParams({ startDate: getFutureDate(13), endDate: getFutureDate(15) });
  const page = await openApp({ user, path: `equipment/${camera.id}?${dates}` });
  await pressButton(page, 'Request booking');
  return page;
});

captureReadmePicture('event-plan', async (openApp) => {
  const user = await signInByApi('organizer@example.com');
  const event = await findListing(user, 'events', 'Riverside music festival');
  return openApp({ user, path: `events/${event.id}/plan`, locale: 'uk-UA', colorScheme: 'dark' });
});
