import { useNavigation } from '@react-navigation/native';

import type { ProfileListing } from '../../components/listings/listingContent';
import { useRoleGate } from '../../components/users/useRoleGate';

export type ProfileListingType = ProfileListing['listingType'];

export const PROFILE_LISTING_TYPES: ProfileListingType[] = ['service', 'event', 'equipment'];

/** The role that creating a listing requires, and the screen that creates it. */
export const LISTING_CREATION = {
  service: { role: 'performer', screenName: 'NewService' },
  event: { role: 'organizer', screenName: 'NewEvent' },
  equipment: { role: 'rental', screenName: 'NewEquipment' },
} as const;

/** Returns a function that opens the editor of a new listing, behind the role gate. */
export function useAddListing() {
  const navigation = useNavigation();
  const runWithRole = useRoleGate();

  return function addListing(listingType: ProfileListingType): void {
    const { role, screenName } = LISTING_CREATION[listingType];
    runWithRole(role, () => navigation.navigate(screenName));
  };
}
