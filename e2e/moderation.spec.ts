import { randomUUID } from 'node:crypto';

import { createUser, signInByApi } from './support/api';
import { expect, test } from './support/fixtures';
import { createOrder } from './support/orders';
import { findSheet, findText, findToast, pressButton } from './support/screen';

/** The queue is virtualized and lists the newest report last. */
async function scrollToReport(page, title) {
  const cards = page.getByRole('article');
  const card = cards.filter({ hasText: title });
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  return card;
}

test('the author is told when a moderator removes a reported order', async ({ openApp }) => {
  const author = await createUser();
  const order = await createOrder(author, { title: `Easy money ${randomUUID()}` });
  const reporterPage = await openApp({ user: await createUser(), path: `orders/${order.id}` });
  await pressButton(reporterPage, 'More actions');
  await pressButton(reporterPage, 'Report');
  await pressButton(reporterPage, 'Scam or fraud');
  await pressButton(reporterPage.getByRole('dialog', { name: 'What is wrong?' }), 'Report');
  await expect(findToast(reporterPage)).toHaveText('Report sent');

  const moderatorPage = await openApp({
    user: await signInByApi('moderator@example.com'),
    path: 'profile',
  });
  await pressButton(moderatorPage, /^Moderation/);
  await pressButton(await scrollToReport(moderatorPage, order.title), 'Remove content');
  await pressButton(findSheet(moderatorPage), 'Remove content');

  const authorPage = await openApp({ user: author, path: 'notifications' });
  await expect(findText(authorPage, 'A moderator removed your content')).toBeVisible();
});
