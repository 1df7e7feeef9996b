import { countDays } from '../../app/src/i18n/calendarDates';
import { callApi, createUser, getFutureDate } from './api';
import { findButton } from './screen';

export function createEquipment(owner, fields = {}) {
  return callApi(owner, 'POST /equipment', {
    name: 'Three-person tent',
    category: 'outdoor',
    city: owner.city,
    dailyPrice: 100,
    deposit: 500,
    quantity: 2,
    ...fields,
  });
}

export function requestBooking(
  renter,
  equipment,
  { startDate = getFutureDate(0), endDate = startDate, quantity = 1 } = {},
) {
  const expectedTotal = equipment.dailyPrice * quantity * countDays(startDate, endDate);
  return callApi(renter, `POST /equipment/${equipment.id}/bookings`, {
    startDate,
    endDate,
    quantity,
    expectedTotal,
  });
}

export async function createApprovedBooking({ owner, renter, equipment }, fields) {
  const booking = await requestBooking(renter, equipment, fields);
  return callApi(owner, `POST /bookings/${booking.id}/approve`);
}

/** Creates an owner with one equipment listing, and a renter. */
export async function createRentalParties(equipmentFields) {
  const owner = await createUser({ displayName: 'Karpaty Rent', city: 'Uzhhorod' });
  const renter = await createUser({ displayName: 'Maria H.' });
  return { owner, renter, equipment: await createEquipment(owner, equipmentFields) };
}

export async function createReturnedBooking(parties) {
  const booking = await createApprovedBooking(parties);
  return callApi(parties.owner, `POST /bookings/${booking.id}/return`);
}

/** Moves the calendar forward to the month of `date`, and taps that day. */
export async function pressCalendarDay(page, date) {
  const name = new Date(date).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  const nextMonthButton = findButton(page, 'Next month');
  const day = page.getByRole('button', { name });
  await nextMonthButton.waitFor();
  while (!(await day.isVisible())) await nextMonthButton.click();
  await day.click();
}
