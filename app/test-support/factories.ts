import { randomUUID } from 'node:crypto';

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildUser(fields = {}) {
  return {
    id: randomUUID(),
    displayName: 'Olena K.',
    avatarUrl: null,
    city: 'Київ',
    rating: null,
    reviewCount: 0,
    completedProjectCount: 0,
    completedRentalCount: 0,
    isDeleted: false,
    createdAt: Date.UTC(2026, 5, 1),
    ...fields,
  };
}

/** The user whom tests sign in by default. */
export const VIEWER = buildUser({
  displayName: 'Maria H.',
  email: 'maria@example.com',
  language: 'en',
  roles: ['client', 'performer', 'organizer', 'rental'],
  bio: null,
  skills: [],
  portfolio: [],
  isOnboarded: true,
  isModerator: false,
});

export function buildListing({ owner = buildUser(), ...fields } = {}) {
  return {
    id: randomUUID(),
    owner,
    ownerId: owner.id,
    description: '',
    city: 'Київ',
    createdAt: Date.UTC(2027, 4, 1),
    ...fields,
  };
}

export function buildListingSummary(fields = {}) {
  return {
    id: randomUUID(),
    listingType: 'order',
    title: 'Photographer for a wedding',
    category: 'photo_video',
    city: 'Київ',
    coverUrl: null,
    isDeleted: false,
    ...fields,
  };
}
