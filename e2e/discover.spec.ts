import { createUser, generateCity } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createOrder } from './support/orders';
import {
  backgroundAndResumeApp,
  findButton,
  findField,
  findTabBarItem,
  findText,
  findToast,
  pressButton,
  selectSegment,
} from './support/screen';
import { createService } from './support/services';

const ORDER_DESCRIPTION = 'Ceremony in Podil, then dinner by the river.';

/** Creates two users in a city that has no other listings. */
async function createLocalUsers() {
  const city = generateCity();
  return { owner: await createUser({ city }), viewer: await createUser({ city }) };
}

function createServices(owner, titles) {
  return Promise.all(titles.map((title) => createService(owner, { title })));
}

function findCard(page, title) {
  return page.getByRole('button', { name: title });
}

/** Opens the Orders segment, and waits until its only order is in the stored cache. */
async function openCachedOrderList(openApp) {
  const { owner, viewer } = await createLocalUsers();
  const order = await createOrder(owner, { description: ORDER_DESCRIPTION });
  const page = await openApp({ user: viewer });
  await selectSegment(page, 'Orders');
  await findCard(page, order.title).waitFor();
  await backgroundAndResumeApp(page);
  await page.waitForFunction((id) => localStorage.getItem('persist:cache')?.includes(id), order.id);
  return { page, order };
}

test('acceptance check 10: offline, an unopened order is readable and Send offer is blocked', async ({
  openApp,
}) => {
  const { page, order } = await openCachedOrderList(openApp);
  await page.context().setOffline(true);
  await findText(page, 'Offline').waitFor();

  await findCard(page, order.title).click();
  await pressButton(page, 'Send offer');

  await expect(findToast(page)).toHaveText('You are offline. Connect to do this.');
  await expect(findText(page, ORDER_DESCRIPTION)).toBeVisible();
});

test('acceptance check 10: after an offline cold start, an order is readable and Send offer is blocked', async ({
  openApp,
}) => {
  const { page, order } = await openCachedOrderList(openApp);
  await page.context().setOffline(true);

  await page.reload();
  await selectSegment(page, 'Orders');
  await findCard(page, order.title).click();

  await expect(findText(page, ORDER_DESCRIPTION)).toBeVisible();
  await pressButton(page, 'Send offer');
  await expect(findToast(page)).toHaveText('You are offline. Connect to do this.');
});

test('a cold start shows the cached list before any request returns', async ({ openApp }) => {
  const { page, order } = await openCachedOrderList(openApp);
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();
  await selectSegment(page, 'Orders');

  await expect(findCard(page, order.title)).toBeVisible();
});

test('a service found by an inflected word is added to the favorites', async ({ openApp }) => {
  const { owner, viewer } = await createLocalUsers();
  await createServices(owner, ['Саксофоніст на весілля', 'Джазове тріо']);
  const page = await openApp({ user: viewer });
  await findCard(page, 'Джазове тріо').waitFor();

  await findField(page, 'Search services').fill('саксофоніста');
  await expect(findCard(page, 'Джазове тріо')).toBeHidden();
  await pressButton(page, 'Add to favorites');
  await findTabBarItem(page, 'Profile').click();
  await pressButton(page, 'Favorites');

  await expect(findCard(page, 'Саксофоніст на весілля')).toContainText('Service');
});

test.describe('scroll position', () => {
  async function openScrolledList(openApp) {
    const { owner, viewer } = await createLocalUsers();
    await createServices(owner, ['Oldest service']);
    await createServices(owner, ['Second service', 'Third service']);
    await createServices(owner, ['Newest service']);
    const page = await openApp({ user: viewer });
    await findCard(page, 'Oldest service').scrollIntoViewIfNeeded();
    await expect(findCard(page, 'Newest service')).not.toBeInViewport();
    return page;
  }

  test('a segment keeps it while another is selected', async ({ openApp }) => {
    const page = await openScrolledList(openApp);

    await selectSegment(page, 'Events');
    await selectSegment(page, 'Services');

    await expect(findCard(page, 'Oldest service')).toBeInViewport();
  });

  test('a press on the Discover tab resets it', async ({ openApp }) => {
    const page = await openScrolledList(openApp);

    await findTabBarItem(page, 'Discover').click();

    await expect(findCard(page, 'Newest service')).toBeInViewport();
  });
});

test('the chip of an 80-character city fits on a small phone', async ({ openApp }) => {
  const user = await createUser({ city: generateCity().padEnd(80, 'Ю') });
  const page = await openApp({ user });

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(findButton(page, user.city)).toBeInViewport({ ratio: 1 });
});
