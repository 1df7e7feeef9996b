import { randomUUID } from 'node:crypto';

import { addDays, countDays } from '../src/i18n/calendarDates';
import { buildListingSummary, buildPage, buildUser } from './factories';

export function buildBooking({ owner = buildUser(), renter = buildUser(), ...fields } = {}) {
  const equipment = buildListingSummary({
    listingType: 'equipment',
    title: 'Three-person tent',
    category: 'outdoor',
  });
  return {
    id: randomUUID(),
    equipment,
    equipmentId: equipment.id,
    equipmentName: equipment.title,
    owner,
    ownerId: owner.id,
    renter,
    renterId: renter.id,
    startDate: '2027-07-01',
    endDate: '2027-07-03',
    dayCount: 3,
    quantity: 2,
    dailyPrice: 100,
    deposit: 500,
    total: 600,
    status: 'requested',
    isOverdue: false,
    isExpired: false,
    shortage: null,
    eventId: null,
    cancelReason: null,
    cancelledById: null,
    approvedAt: null,
    returnedAt: null,
    createdAt: Date.UTC(2027, 4, 2),
    updatedAt: Date.UTC(2027, 4, 3),
    ...fields,
  };
}

/** Builds the routes that the screens of `equipment` read. A day not in `unitsLeftByDate` is free. */
export function buildEquipmentRoutes(equipment, unitsLeftByDate = {}) {
  const { id, quantity } = equipment;
  return {
    [`GET /equipment/${id}`]: equipment,
    [`GET /equipment/${id}/downtimes`]: buildPage(),
    [`GET /equipment/${id}/availability`]: ({ params: { startDate, endDate } }) => ({
      quantity,
      days: Array.from({ length: countDays(startDate, endDate) }, (_, index) => {
        const date = addDays(startDate, index);
        return { date, availableQuantity: unitsLeftByDate[date] ?? quantity };
      }),
    }),
  };
}
