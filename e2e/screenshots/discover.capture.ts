import { callApi, createUser, generateCity, getFutureDate, signInByApi } from '../support/api';
import { createEvent } from '../support/events';
import { createOrder } from '../support/orders';
import { findField, pressButton } from '../support/screen';
import { createService } from '../support/services';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const DATES = { startDate: getFutureDate(5), endDate: getFutureDate(7) };

async function openDiscover({ openApp }, params = {}) {
  const user = await signInByApi('client@example.com');
  return openApp({
    user,
    path: `discover?${new URLSearchParams({ listingType: 'service', ...params })}`,
  });
}

async function openFilterSheet(context, params) {
  const page = await openDiscover(context, { city: 'Київ', ...params });
  await pressButton(page, context.t('discover.filters.title'));
  return page;
}

for (const listingType of ['service', 'order', 'event', 'equipment']) {
  captureQueryScreen(`discover-${listingType}`, (context) =>
    openDiscover(context, { listingType }),
  );
}

captureScreen('discover-empty', (context) =>
  openDiscover(context, {
    query: 'harp player',
    city: 'Ужгород',
    category: 'music',
    priceMax: 500,
  }),
);

captureState('discover-empty-city', (context) =>
  openDiscover(context, { listingType: 'order', city: 'Ворохта' }),
);

captureScreen('discover-event-plan', async (context) => {
  const event = await createEvent(await createUser({ city: generateCity() }));
  return openDiscover(context, {
    listingType: 'equipment',
    city: 'Київ',
    eventId: event.id,
    eventTitle: event.title,
    ...DATES,
  });
});

captureScreen('discover-recent-searches', async (context) => {
  const page = await openDiscover(context);
  const field = findField(page, context.t('discover.search.service'));
  for (const query of ['ремонт ванної', 'DJ', 'wedding photographer']) {
    await field.fill(query);
    await field.press('Enter');
  }
  await pressButton(page, context.t('discover.clearSearch'));
  await field.focus();
  return page;
});

captureScreen('discover-filters', (context) =>
  openFilterSheet(context, { category: 'photo_video', priceMin: 500, priceMax: 2000 }),
);

captureScreen('discover-event-filters', (context) =>
  openFilterSheet(context, { listingType: 'event', ...DATES }),
);

captureState('discover-filters-invalid', async (context) => {
  const page = await openFilterSheet(context, { listingType: 'equipment', priceMin: 500 });
  await findField(page, 'Price per day: To').fill('300');
  await pressButton(page, 'Show results');
  return page;
});

captureScreen('discover-dates', async (context) => {
  const page = await openDiscover(context, { listingType: 'equipment' });
  await pressButton(page, context.t('discover.dates.any'));
  return page;
});

for (const listingType of ['service', 'order']) {
  captureScreen(`discover-${listingType}-longest-text`, async ({ openApp }) => {
    const user = await createUser({
      displayName: 'Ж'.repeat(50),
      city: generateCity().padEnd(80, 'Ю'),
    });
    const fields = { title: 'Щ'.repeat(80), category: 'music', city: user.city };
    await createService(user, { ...fields, price: 9999999.99, priceUnit: 'project' });
    await createOrder(user, {
      ...fields,
      budgetMin: 9999999.99,
      budgetMax: 10000000,
      neededDate: DATES.startDate,
    });
    return openApp({ user, path: `discover?listingType=${listingType}` });
  });
}

captureQueryScreen('favorites', async ({ openApp }) =>
  openApp({ user: await signInByApi('client@example.com'), path: 'favorites' }),
);

captureQueryScreen('saved-searches', async ({ openApp }) => {
  const user = await createUser();
  const searches = [
    { listingType: 'event', isOpportunity: true, city: 'Lviv' },
    { listingType: 'equipment', query: 'projector', priceMax: 900, ...DATES },
    { listingType: 'order', category: 'music', city: 'Kyiv' },
  ];
  for (const search of searches) await callApi(user, 'POST /me/saved-searches', search);
  return openApp({ user, path: 'saved-searches' });
});

for (const path of ['favorites', 'saved-searches']) {
  captureState(`${path}-empty`, async ({ openApp }) => openApp({ user: await createUser(), path }));
}

captureState('favorites-paused-no-photo', async ({ openApp }) => {
  const user = await createUser();
  const owner = await createUser({ city: 'Uzhhorod' });
  const service = await createService(owner);
  const order = await createOrder(owner, { budgetMin: 9000, budgetMax: 14000 });
  for (const { id } of [service, order]) await callApi(user, `PUT /me/favorites/${id}`);
  await callApi(owner, `PATCH /services/${service.id}`, { active: false });
  return openApp({ user, path: 'favorites' });
});
