import { getErrorCode } from './errors';

/** A query provides the tags of all resources that its result is derived from. */
export const TAG_TYPES = [
  'Account',
  'Application',
  'Badge',
  'Block',
  'Booking',
  'Conversation',
  'Equipment',
  'Event',
  'Favorite',
  'Notification',
  'Offer',
  'Order',
  'Profile',
  'Project',
  'Report',
  'Review',
  'SavedSearch',
  'Service',
] as const;

export type Tag = (typeof TAG_TYPES)[number];

/**
 * Builds the cache rule of a mutation that changes the resources `tags`.
 *
 * A refusal invalidates too, because it often means that the screen is outdated. An offline
 * failure does not: invalidation evicts cached data that could not be fetched again.
 */
export function invalidateTags(...tags: Tag[]) {
  return {
    invalidatesTags: (_result: unknown, error: unknown) =>
      getErrorCode(error) === 'offline' ? [] : tags,
  };
}
