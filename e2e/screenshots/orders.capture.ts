import { callApi, createUser, getFutureDate, signInByApi } from '../support/api';
import { createOffer, createOrder, createProject } from '../support/orders';
import { findButton, findField, pressButton, selectSegment } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const ORDER_FIELDS = {
  description: 'Ceremony in Podil, then dinner by the river. About 60 guests.',
  budgetMin: 9000,
  budgetMax: 14000,
  neededDate: getFutureDate(30),
  city: 'Uzhhorod',
};

async function createOrderWithOffers() {
  const client = await createUser({ displayName: 'Maria H.' });
  const performer = await createUser({ displayName: 'Danylo S.' });
  const order = await createOrder(client, ORDER_FIELDS);
  const proposedDate = order.neededDate;
  const offer = await createOffer(performer, order, {
    price: 9500,
    proposedDate,
    message: 'Six hours, 300 edited photos. I know the venue well.',
  });
  // A seeded performer who has a rating, and whose own lists no capture shows.
  await createOffer(await signInByApi('solomiia@example.com'), order, {
    proposedDate,
    message: 'Eight hours with a second camera and a printed album.',
  });
  return { client, performer, order, offer };
}

async function createPrivateOrder() {
  const client = await createUser({ displayName: 'Maria H.' });
  const performer = await createUser({ displayName: 'Olena K.' });
  const order = await createOrder(client, { ...ORDER_FIELDS, targetPerformerId: performer.id });
  return { client, performer, order };
}

async function openOwnOrder({ openApp }) {
  const { client, order } = await createOrderWithOffers();
  return openApp({ user: client, path: `orders/${order.id}` });
}

async function openOtherOrder({ openApp }) {
  const { order } = await createOrderWithOffers();
  return openApp({ user: await createUser(), path: `orders/${order.id}` });
}

async function openOfferEditor(context) {
  const page = await openOtherOrder(context);
  await pressButton(page, context.t('offers.send'));
  return page;
}

async function openEditor({ openApp, t }) {
  const page = await openApp({ user: await createUser(), path: 'activity' });
  await pressButton(page, t('orders.editor.newTitle'));
  return page;
}

async function openProject(
  { openApp },
  performerRoute = (project) => `POST /projects/${project.id}/mark-done`,
) {
  const client = await createUser({ displayName: 'Maria H.' });
  const performer = await createUser({ displayName: 'Olena K.' });
  const project = await createProject(client, performer, ORDER_FIELDS);
  await callApi(performer, performerRoute(project));
  return openApp({ user: client, path: `projects/${project.id}` });
}

async function openActivity({ openApp, t }, user, segment) {
  const page = await openApp({ user, path: 'activity' });
  await selectSegment(page, t(`activity.${segment}`));
  return page;
}

captureQueryScreen('activity-orders', async (context) =>
  openActivity(context, await signInByApi('client@example.com'), 'orders'),
);

for (const segment of ['offers', 'projects']) {
  captureScreen(`activity-${segment}`, async (context) =>
    openActivity(context, await signInByApi('performer@example.com'), segment),
  );
}

captureScreen('activity-sent-offers', async (context) => {
  const page = await openActivity(context, await signInByApi('performer@example.com'), 'offers');
  await pressButton(page, context.t('activity.sentOffers'));
  return page;
});

for (const segment of ['orders', 'offers', 'projects']) {
  captureState(`activity-${segment}-empty`, async (context) =>
    openActivity(context, await createUser(), segment),
  );
}

captureScreen('order-editor', openEditor);

captureState('order-editor-invalid', async (context) => {
  const page = await openEditor(context);
  await findField(page, 'Budget: From').fill('500');
  await findField(page, 'Budget: To').fill('300');
  await pressButton(page, 'Publish');
  return page;
});

captureQueryScreen('order-owner', openOwnOrder);
captureScreen('order-performer', openOtherOrder);

for (const status of ['draft', 'open']) {
  captureState(`order-${status}-no-offers`, async ({ openApp }) => {
    const client = await createUser();
    const order = await createOrder(client, { ...ORDER_FIELDS, status });
    return openApp({ user: client, path: `orders/${order.id}` });
  });
}

captureState('order-in-progress', async ({ openApp }) => {
  const { client, order, offer } = await createOrderWithOffers();
  await callApi(client, `POST /offers/${offer.id}/accept`, { expectedPrice: offer.price });
  return openApp({ user: client, path: `orders/${order.id}` });
});

captureState('order-own-offer', async ({ openApp }) => {
  const { performer, order } = await createOrderWithOffers();
  return openApp({ user: performer, path: `orders/${order.id}` });
});

captureState('order-private', async ({ openApp }) => {
  const { performer, order } = await createPrivateOrder();
  return openApp({ user: performer, path: `orders/${order.id}` });
});

captureScreen('order-private-sent', async ({ openApp }) => {
  const { client, order } = await createPrivateOrder();
  return openApp({ user: client, path: `orders/${order.id}` });
});

captureScreen('order-private-declined', async ({ openApp }) => {
  const { client, performer, order } = await createPrivateOrder();
  await callApi(performer, `POST /orders/${order.id}/decline`);
  return openApp({ user: client, path: `orders/${order.id}` });
});

captureScreen('order-past-date', async ({ openApp }) => {
  const client = await createUser();
  const order = await createOrder(client, { ...ORDER_FIELDS, neededDate: getFutureDate(0) });
  const page = await openApp({ user: client, path: `orders/${order.id}` });
  await page.clock.setSystemTime(getFutureDate(2));
  await page.reload();
  return page;
});

captureScreen('order-longest-text', async ({ openApp }) => {
  const client = await createUser({ city: 'Ш'.repeat(80) });
  const order = await createOrder(client, {
    title: 'Щ'.repeat(80),
    description: 'Довгий опис. '.repeat(230),
    budgetMin: 9999999.99,
    budgetMax: 10000000,
  });
  return openApp({ user: client, path: `orders/${order.id}` });
});

captureScreen('offer-accept-sheet', async (context) => {
  const page = await openOwnOrder(context);
  await findButton(page, context.t('common.accept')).first().click();
  return page;
});

captureScreen('offer-editor', openOfferEditor);

captureState('offer-editor-invalid', async (context) => {
  const page = await openOfferEditor(context);
  await findField(page, 'Your price').fill('1,2,3');
  await pressButton(page, 'Send offer');
  return page;
});

captureScreen('offer-longest-text', async ({ openApp }) => {
  const client = await createUser();
  const order = await createOrder(client, { title: 'Band', city: 'Uzhhorod' });
  await createOffer(await createUser({ displayName: 'Ж'.repeat(50) }), order, {
    price: 9999999.99,
    proposedDate: getFutureDate(30),
    message: 'Довгий опис. '.repeat(76),
  });
  return openApp({ user: client, path: `orders/${order.id}` });
});

captureQueryScreen('offer', async ({ openApp }) => {
  const { performer, offer } = await createOrderWithOffers();
  return openApp({ user: performer, path: `offers/${offer.id}` });
});

captureQueryScreen('project', openProject);
captureState('project-deleted-user', (context) => openProject(context, () => 'DELETE /me'));

captureState('project-active', async ({ openApp }) => {
  const performer = await createUser();
  const project = await createProject(await createUser({ displayName: 'Maria H.' }), performer);
  return openApp({ user: performer, path: `projects/${project.id}` });
});

captureState('project-cancelled', async ({ openApp }) => {
  const client = await createUser({ displayName: 'Maria H.' });
  const performer = await createUser({ displayName: 'Olena K.' });
  const project = await createProject(client, performer, ORDER_FIELDS);
  await callApi(performer, `POST /projects/${project.id}/cancel`, {
    reason: 'My camera is being repaired until the end of the month.',
  });
  return openApp({ user: client, path: `projects/${project.id}` });
});

captureScreen('project-cancel-sheet', async (context) => {
  const page = await openProject(context);
  await pressButton(page, context.t('common.moreActions'));
  await pressButton(page, context.t('projects.cancel.action'));
  return page;
});
