import { randomUUID } from 'node:crypto';

import { buildUser, VIEWER } from './factories';
import { buildEvent } from './listingFactories';

export function buildOwnEvent(fields = {}) {
  return buildEvent({ owner: VIEWER, applicationCount: 0, pendingApplicationCount: 0, ...fields });
}

export function buildApplication({
  event = buildEvent(),
  applicant = buildUser(),
  ...fields
} = {}) {
  return {
    id: randomUUID(),
    event: { ...event, category: null, isDeleted: false },
    eventId: event.id,
    organizer: event.owner,
    applicant,
    applicantId: applicant.id,
    note: '',
    role: null,
    status: 'pending',
    createdAt: Date.UTC(2027, 4, 2, 18),
    ...fields,
  };
}

export function buildPlan(fields = {}) {
  return {
    event: buildOwnEvent(),
    applications: [],
    orders: [],
    bookings: [],
    confirmedCount: 0,
    totalCount: 0,
    agreedCost: 0,
    pendingCost: 0,
    ...fields,
  };
}

export function buildAgendaEntry({ startDate = '2027-05-12', ...fields } = {}) {
  return {
    kind: 'own_event',
    title: 'Riverside summer festival',
    event: buildEvent(),
    role: null,
    linkPath: `/events/${randomUUID()}`,
    startDate,
    endDate: startDate,
    isJob: true,
    ...fields,
  };
}

export function buildAgenda(items = [], conflictDates = []) {
  return { items, conflictDates };
}
