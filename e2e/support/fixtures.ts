import { extname } from 'node:path';

import { test as baseTest } from '@playwright/test';

import { API_URL, PREVIEW_DIRECTORY, PREVIEW_URL } from './environment';

export { expect } from '@playwright/test';

/** Builds the storage of an installation on which `user` is signed in. */
function buildSignedInStorage({ token, ...account }) {
  const authState = { account: JSON.stringify(account), dataOwnerId: JSON.stringify(account.id) };
  return { sessionToken: token, 'persist:auth': JSON.stringify(authState) };
}

/** Serves the preview from disk, so that it also starts offline, as an installed app does. */
function servePreviewFile(route) {
  const { pathname } = new URL(route.request().url());
  return route.fulfill({
    path: `${PREVIEW_DIRECTORY}${extname(pathname) ? decodeURIComponent(pathname) : '/index.html'}`,
  });
}

export const test = baseTest.extend({
  /** Opens the app on a new device at the deep link `path`, signed in as `user` if given. */
  async openApp({ browser }, use) {
    const contexts = [];
    const pageErrors = [];

    await use(async ({ user, path = '', pushPermission = 'granted', ...contextOptions } = {}) => {
      const storage = { apiUrl: API_URL, pushPermission, ...(user && buildSignedInStorage(user)) };
      const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      await context.route(`${PREVIEW_URL}/**`, servePreviewFile);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`/${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
