import { randomUUID } from 'node:crypto';

import { buildListing, buildListingSummary, buildUser } from './factories';

export function buildOrder(fields = {}) {
  return buildListing({
    listingType: 'order',
    title: 'Photographer for a wedding',
    category: 'photo_video',
    budgetMin: null,
    budgetMax: null,
    neededDate: null,
    photos: [],
    status: 'open',
    offerCount: 0,
    pendingOfferCount: null,
    targetPerformerId: null,
    targetPerformer: null,
    eventId: null,
    ...fields,
  });
}

function buildAgreement({
  client = buildUser(),
  performer = buildUser(),
  order = buildListingSummary(),
  ...fields
}) {
  return {
    id: randomUUID(),
    client,
    clientId: client.id,
    performer,
    performerId: performer.id,
    order,
    orderId: order.id,
    price: 12000,
    createdAt: Date.UTC(2027, 4, 2),
    ...fields,
  };
}

export function buildOffer(fields = {}) {
  return buildAgreement({
    status: 'pending',
    message: '',
    proposedDate: null,
    projectId: null,
    projectStatus: null,
    ...fields,
  });
}

export function buildProject(fields = {}) {
  return buildAgreement({
    status: 'active',
    offerId: randomUUID(),
    date: null,
    cancelReason: null,
    cancelledById: null,
    markedDoneAt: null,
    completedAt: null,
    updatedAt: Date.UTC(2027, 4, 3),
    ...fields,
  });
}
