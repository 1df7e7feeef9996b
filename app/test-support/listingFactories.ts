import { randomUUID } from 'node:crypto';

import { buildListing } from './factories';

export function buildService(fields = {}) {
  return buildListing({
    listingType: 'service',
    title: 'Wedding photography',
    category: 'photo_video',
    price: 1500,
    priceUnit: 'hour',
    photos: [],
    active: true,
    ...fields,
  });
}

export function buildEvent(fields = {}) {
  const event = buildListing({
    listingType: 'event',
    title: 'Riverside summer festival',
    venue: null,
    startsAt: Date.UTC(2027, 5, 19, 18),
    endsAt: Date.UTC(2027, 5, 19, 20),
    coverUrl: null,
    isOpportunity: false,
    rolesWanted: [],
    status: 'published',
    cancelReason: null,
    applicationCount: null,
    pendingApplicationCount: null,
    ...fields,
  });
  return { ...event, organizerId: event.ownerId };
}

export function buildEquipment(fields = {}) {
  return buildListing({
    listingType: 'equipment',
    name: 'Three-person tent',
    category: 'outdoor',
    dailyPrice: 100,
    deposit: 500,
    quantity: 4,
    photos: [],
    active: true,
    ...fields,
  });
}

export function buildSavedSearch(fields = {}) {
  return {
    id: randomUUID(),
    listingType: 'order',
    query: null,
    category: null,
    city: null,
    priceMin: null,
    priceMax: null,
    startDate: null,
    endDate: null,
    isOpportunity: null,
    active: true,
    createdAt: Date.UTC(2027, 4, 1),
    ...fields,
  };
}
