import { addDays, getKyivDate, getWeekStart } from '../app/src/i18n/calendarDates';
import { callApi, createUser, getFutureDate } from './support/api';
import { expect, test } from './support/fixtures';
import { createApprovedBooking, createRentalParties, pressCalendarDay } from './support/rental';
import { findSheet, findText, findToast, pressButton, selectSegment } from './support/screen';

/** Returns the first date after today that `getDateInYear` gives. */
function getNextOccurrence(getDateInYear) {
  const today = getKyivDate();
  const year = Number(today.slice(0, 4));
  return [year, year + 1].map(getDateInYear).find((date) => date > today);
}

/** Kyiv changes its clocks on the last Sunday of March and of October. */
function getDayBeforeClockChange(year, month) {
  const nextMonthStart = addDays(`${year}-${month}-31`, 1);
  return addDays(getWeekStart(nextMonthStart), -2);
}

async function openBookingForm(openApp, { renter, equipment }) {
  const page = await openApp({ user: renter, path: `equipment/${equipment.id}` });
  await pressButton(page, 'Request booking');
  await expect(findText(page, 'Dates')).toBeVisible();
  return page;
}

async function selectThreeDays(page, startDate) {
  await pressCalendarDay(page, startDate);
  await pressCalendarDay(page, addDays(startDate, 2));
}

test.describe('acceptance check 6: with both units booked for June 10–12', () => {
  const startDate = getNextOccurrence((year) => `${year}-06-10`);
  const bookingFields = { startDate, endDate: addDays(startDate, 2), quantity: 2 };
  const expectedRefusal = `Unavailable on June 11, ${startDate.slice(0, 4)}: no units left.`;

  test('the calendar refuses June 11', async ({ openApp }) => {
    const parties = await createRentalParties({ quantity: 2 });
    await createApprovedBooking(parties, bookingFields);
    const page = await openBookingForm(openApp, { ...parties, renter: await createUser() });

    await pressCalendarDay(page, addDays(startDate, 1));

    await expect(findToast(page)).toHaveText(expectedRefusal);
  });

  test('the server refuses June 11 from a form opened earlier', async ({ openApp }) => {
    const parties = await createRentalParties({ quantity: 2 });
    const page = await openBookingForm(openApp, { ...parties, renter: await createUser() });
    await pressCalendarDay(page, addDays(startDate, 1));
    await createApprovedBooking(parties, bookingFields);

    await pressButton(page, 'Request booking');

    await expect(findToast(page)).toHaveText(expectedRefusal);
  });
});

test('acceptance check 7: 2 units at 100 for July 1–3 total 600', async ({ openApp }) => {
  const page = await openBookingForm(openApp, await createRentalParties({ dailyPrice: 100 }));

  await selectThreeDays(
    page,
    getNextOccurrence((year) => `${year}-07-01`),
  );
  await pressButton(page, 'Increase quantity');

  await expect(page.getByTestId('booking-total')).toHaveText('₴600');
});

for (const [season, month] of [
  ['spring', '03'],
  ['autumn', '10'],
]) {
  test(`three days across the ${season} clock change in Kyiv cost 300`, async ({ openApp }) => {
    const parties = await createRentalParties({ dailyPrice: 100 });
    const page = await openBookingForm(openApp, parties);
    await selectThreeDays(
      page,
      getNextOccurrence((year) => getDayBeforeClockChange(year, month)),
    );

    await pressButton(page, 'Request booking');

    await expect(findText(page, 'Waiting for the owner')).toBeVisible();
    expect((await callApi(parties.renter, 'GET /me/bookings')).items).toMatchObject([
      { total: 300 },
    ]);
  });
}

test('a booking is requested, approved and returned', async ({ openApp }) => {
  const parties = await createRentalParties();
  const renterPage = await openBookingForm(openApp, parties);
  await selectThreeDays(renterPage, getFutureDate(0));
  await pressButton(renterPage, 'Request booking');
  await expect(findText(renterPage, 'Requested')).toBeVisible();

  const ownerPage = await openApp({ user: parties.owner, path: 'activity' });
  await selectSegment(ownerPage, 'Bookings');
  await pressButton(ownerPage, 'Approve');
  await expect(findText(renterPage, 'In use')).toBeVisible();

  await pressButton(ownerPage, 'Mark returned');
  await pressButton(findSheet(ownerPage), 'Mark returned');
  await expect(findText(renterPage, 'Returned')).toBeVisible();
});
