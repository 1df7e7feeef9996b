import { callApi, createUser, generateCity, signInByApi } from '../support/api';
import { createOrder } from '../support/orders';
import { findButton, findText, pressButton, selectSegment } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

async function createFraudulentOrder() {
  const author = await createUser({ displayName: 'Easy Money', city: generateCity() });
  return createOrder(author, {
    title: 'Earn ₴5,000 a day from home',
    description: 'Send a ₴500 registration fee to start.',
  });
}

async function openQueue({ openApp }) {
  return openApp({ user: await signInByApi('moderator@example.com'), path: 'moderation' });
}

async function openSegmentAfterSuspension(context, segment) {
  const order = await createFraudulentOrder();
  const report = await callApi(await createUser({ displayName: 'Maria H.' }), 'POST /reports', {
    targetType: 'order',
    targetId: order.id,
    reason: 'Scam or fraud\nAsks for a fee before any work.',
  });
  await callApi(
    await signInByApi('moderator@example.com'),
    `POST /moderation/reports/${report.id}/suspend-user`,
    { reason: 'Asking performers for a prepayment.' },
  );
  const page = await openQueue(context);
  await selectSegment(page, context.t(`moderation.${segment}.segment`));
  return page;
}

async function openReportSheet({ openApp, t }) {
  const order = await createFraudulentOrder();
  const page = await openApp({ user: await createUser(), path: `orders/${order.id}` });
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('safety.report.action'));
  return page;
}

captureScreen('report-sheet', openReportSheet);

captureState('report-sheet-invalid', async (context) => {
  const page = await openReportSheet(context);
  await pressButton(page.getByRole('dialog', { name: 'What is wrong?' }), 'Report');
  return page;
});

captureQueryScreen('moderation', openQueue);

captureState('moderation-empty', async (context) => {
  const page = await openQueue(context);
  await page.route('**/moderation/reports?*', (route) =>
    route.fulfill({
      json: { items: [], nextCursor: null },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await page.reload();
  return page;
});

captureScreen('moderation-suspended-author', async (context) => {
  const page = await openQueue(context);
  // A real suspension would change the seeded queue for the other captures.
  await page.route('**/moderation/reports?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].isAuthorSuspended = true;
    await route.fulfill({ response, json });
  });
  await page.reload();
  await findText(page, context.t('moderation.authorSuspended')).waitFor();
  return page;
});

captureState('moderation-deleted-user-longest-text', async (context) => {
  const author = await createUser({ displayName: 'Ш'.repeat(50), bio: 'Довгий опис. '.repeat(76) });
  const report = await callApi(await createUser({ displayName: 'Щ'.repeat(50) }), 'POST /reports', {
    targetType: 'user',
    targetId: author.id,
    reason: 'Spam',
  });
  await callApi(
    await signInByApi('moderator@example.com'),
    `POST /moderation/reports/${report.id}/dismiss`,
  );
  await callApi(author, 'DELETE /me');
  const page = await openQueue(context);
  await selectSegment(page, 'Decided');
  return page;
});

for (const action of ['remove', 'suspend']) {
  captureScreen(`moderation-${action}-sheet`, async (context) => {
    const page = await openQueue(context);
    await findButton(page, context.t(`moderation.${action}.action`))
      .first()
      .click();
    return page;
  });
}

for (const segment of ['decided', 'suspended']) {
  captureScreen(`moderation-${segment}`, (context) => openSegmentAfterSuspension(context, segment));
}

captureState('moderation-photos', async (context) => {
  const reporter = await createUser({ displayName: 'Maria H.' });
  const { items: services } = await callApi(
    await signInByApi('performer@example.com'),
    'GET /me/services',
  );
  const report = await callApi(reporter, 'POST /reports', {
    targetType: 'service',
    targetId: services.find(({ active, photos }) => active && photos.length > 0).id,
    reason: 'False information',
  });
  await callApi(
    await signInByApi('moderator@example.com'),
    `POST /moderation/reports/${report.id}/dismiss`,
  );
  const page = await openQueue(context);
  await selectSegment(page, 'Decided');
  return page;
});

captureState('moderation-forbidden', async ({ openApp }) =>
  openApp({ user: await createUser(), path: 'moderation' }),
);
