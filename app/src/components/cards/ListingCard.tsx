import { memo } from 'react';

import type { Listing } from '../../api/discovery';
import { type BookingDefaults, EquipmentCard } from './EquipmentCard';
import { EventCard } from './EventCard';
import { OrderCard } from './OrderCard';
import { ServiceCard } from './ServiceCard';

interface ListingCardProps {
  listing: Listing;
  /** Applies to equipment only. */
  bookingDefaults?: BookingDefaults;
}

export const ListingCard = memo(function ListingCard({
  listing,
  bookingDefaults,
}: ListingCardProps) {
  switch (listing.listingType) {
    case 'service':
      return <ServiceCard service={listing} />;
    case 'order':
      return <OrderCard order={listing} />;
    case 'event':
      return <EventCard event={listing} />;
    case 'equipment':
      return <EquipmentCard equipment={listing} bookingDefaults={bookingDefaults} />;
  }
});
