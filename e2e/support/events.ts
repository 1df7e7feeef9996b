import { callApi, createUser, getFutureDate } from './api';
import { createOffer, createOrder, createProject } from './orders';
import { createEquipment } from './rental';

export const EVENT_DATE = getFutureDate(30);

export function createEvent(organizer, fields = {}) {
  return callApi(organizer, 'POST /events', {
    title: 'Riverside summer festival',
    description:
      'Two stages, a food court and a craft market by the water. We expect 3,000 guests.',
    city: organizer.city,
    venue: 'Central embankment',
    startsAt: Date.parse(`${EVENT_DATE}T12:00Z`),
    endsAt: Date.parse(`${EVENT_DATE}T19:00Z`),
    isOpportunity: true,
    rolesWanted: ['DJ', 'Sound engineer', 'Photographer'],
    ...fields,
  });
}

export function createApplication(applicant, event, fields = {}) {
  return callApi(applicant, `POST /events/${event.id}/applications`, {
    role: event.rolesWanted[0],
    ...fields,
  });
}

async function requestEventBooking(organizer, event, equipment) {
  return callApi(organizer, `POST /equipment/${equipment.id}/bookings`, {
    eventId: event.id,
    startDate: EVENT_DATE,
    endDate: EVENT_DATE,
    quantity: 1,
    expectedTotal: equipment.dailyPrice,
  });
}

/** Creates an event with a confirmed and an unconfirmed application, order and booking. */
export async function createPlannedEvent(eventFields = {}) {
  const [organizer, performer, applicant, owner] = await Promise.all(
    ['River Events', 'Olena K.', 'Danylo S.', 'Karpaty Rent'].map((displayName) =>
      createUser({ displayName, city: 'Uzhhorod' }),
    ),
  );
  const event = await createEvent(organizer, eventFields);

  const application = await createApplication(performer, event, {
    note: 'Six summers of open-air festivals.',
  });
  await callApi(organizer, `POST /applications/${application.id}/accept`);
  await createApplication(applicant, event, {
    note: 'House and disco, and I bring my own decks. Free all day.',
  });

  const orderFields = { eventId: event.id, neededDate: EVENT_DATE };
  await createProject(organizer, performer, { ...orderFields, title: 'Photographer' });
  await createOffer(
    applicant,
    await createOrder(organizer, { ...orderFields, title: 'Catering', category: 'catering' }),
  );

  const mixer = await createEquipment(owner, {
    name: 'Digital mixer',
    category: 'sound',
    dailyPrice: 2400,
  });
  const lights = await createEquipment(owner, {
    name: 'Stage lights',
    category: 'lighting',
    dailyPrice: 3600,
  });
  const booking = await requestEventBooking(organizer, event, mixer);
  await callApi(owner, `POST /bookings/${booking.id}/approve`);
  await requestEventBooking(organizer, event, lights);

  return { event, organizer, performer, applicant, owner };
}
