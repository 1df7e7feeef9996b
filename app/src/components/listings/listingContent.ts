import type { EquipmentResponse, EventResponse, ServiceResponse } from '../../api/generated';
import type { Category } from './categories';

/** A listing of a type that its owner's profile shows. */
export type ProfileListing = ServiceResponse | EventResponse | EquipmentResponse;

interface ListingContent {
  title: string;
  category: Category | null;
  photos: string[];
}

/** Returns the fields that the listing types name differently. */
export function getListingContent(listing: ProfileListing): ListingContent {
  switch (listing.listingType) {
    case 'service':
      return listing;
    case 'equipment':
      return { title: listing.name, category: listing.category, photos: listing.photos };
    case 'event':
      return {
        title: listing.title,
        category: null,
        photos: listing.coverUrl ? [listing.coverUrl] : [],
      };
  }
}
