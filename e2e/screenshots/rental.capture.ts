import { callApi, createUser, getFutureDate, signInByApi } from '../support/api';
import { createApprovedBooking, createRentalParties, requestBooking } from '../support/rental';
import { findButton, findSheet, pressButton, selectSegment } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const FUTURE_RANGE = { startDate: getFutureDate(7), endDate: getFutureDate(9) };
const LARGEST_FIELDS = {
  name: 'Щ'.repeat(80),
  description: 'Довгий опис. '.repeat(230),
  dailyPrice: 9999999.99,
  deposit: 9999999.99,
  quantity: 10000,
};

/** Opens the seeded camera, which has photos, bookings and a downtime. */
async function openCamera({ openApp }, { isOwner, search = '' } = {}) {
  const owner = await signInByApi('rental@example.com');
  const { items } = await callApi(owner, 'GET /me/equipment');
  const camera = items.find(({ category, quantity }) => category === 'camera' && quantity === 3);
  return openApp({
    user: isOwner ? owner : await createUser(),
    path: `equipment/${camera.id}${search}`,
  });
}

async function openBookingForm(context, search) {
  const page = await openCamera(context, { search });
  await pressButton(page, context.t('bookings.request'));
  await pressButton(page, context.t('bookings.quantity.increase'));
  return page;
}

async function openBookings({ openApp, t }, user) {
  const page = await openApp({ user, path: 'activity' });
  await selectSegment(page, t('activity.bookings'));
  return page;
}

async function openEditor(context) {
  const page = await openBookings(context, await createUser());
  await pressButton(page, context.t('bookings.noIncoming.action'));
  return page;
}

captureQueryScreen('equipment', openCamera);

captureScreen('equipment-owner', async (context) => {
  const page = await openCamera(context, { isOwner: true });
  await findButton(page, context.t('equipment.downtime.remove')).waitFor();
  await findButton(page, context.t('equipment.downtime.add')).scrollIntoViewIfNeeded();
  return page;
});

captureScreen('equipment-longest-text', async ({ openApp }) => {
  const { renter, equipment } = await createRentalParties(LARGEST_FIELDS);
  return openApp({ user: renter, path: `equipment/${equipment.id}` });
});

captureState('equipment-paused-no-photo', async ({ openApp }) => {
  const { owner, equipment } = await createRentalParties({ active: false, deposit: 0 });
  return openApp({ user: owner, path: `equipment/${equipment.id}` });
});

captureState('equipment-deletion-refused', async ({ openApp }) => {
  const parties = await createRentalParties();
  await createApprovedBooking(parties);
  const page = await openApp({ user: parties.owner, path: `equipment/${parties.equipment.id}` });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(findSheet(page), 'Delete');
  await findButton(page, 'Pause').waitFor();
  return page;
});

captureScreen('equipment-editor', openEditor);

captureState('equipment-editor-invalid', async (context) => {
  const page = await openEditor(context);
  await pressButton(page, 'Publish');
  return page;
});

captureScreen('downtime-editor', async (context) => {
  const page = await openCamera(context, { isOwner: true });
  await pressButton(page, context.t('equipment.downtime.add'));
  return page;
});

captureScreen('booking-request', (context) =>
  openBookingForm(context, `?${new URLSearchParams(FUTURE_RANGE)}`),
);

captureState('booking-request-shortage', (context) =>
  openBookingForm(context, `?startDate=${getFutureDate(2)}&endDate=${getFutureDate(5)}`),
);

captureScreen('bookings-incoming', async (context) =>
  openBookings(context, await signInByApi('rental@example.com')),
);
captureScreen('bookings-outgoing', async (context) =>
  openBookings(context, await signInByApi('performer@example.com')),
);
captureState('bookings-incoming-empty', async (context) =>
  openBookings(context, await createUser()),
);
captureState('bookings-outgoing-empty', async (context) =>
  openBookings(context, await createUser({ roles: ['client'] })),
);

captureQueryScreen('booking', async ({ openApp }) => {
  const { owner, renter, equipment } = await createRentalParties();
  const booking = await requestBooking(renter, equipment, { ...FUTURE_RANGE, quantity: 2 });
  return openApp({ user: owner, path: `bookings/${booking.id}` });
});

captureScreen('booking-longest-text', async ({ openApp }) => {
  const parties = await createRentalParties(LARGEST_FIELDS);
  const booking = await createApprovedBooking(parties, { quantity: 10000 });
  return openApp({ user: parties.owner, path: `bookings/${booking.id}` });
});

captureState('booking-deleted-user', async ({ openApp }) => {
  const parties = await createRentalParties();
  const booking = await createApprovedBooking(parties, FUTURE_RANGE);
  await callApi(parties.owner, 'DELETE /me');
  return openApp({ user: parties.renter, path: `bookings/${booking.id}` });
});
