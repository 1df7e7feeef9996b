import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import type { ComponentProps } from 'react';

import type { Listing } from '../../../api/discovery';
import { PhotoCard } from '../../../components/cards/PhotoCard';
import { UnitPrice } from '../../../components/cards/UnitPrice';
import { useCityName } from '../../../components/cities/cityNames';
import { getEventState } from '../../../components/events/eventSchedule';
import { EVENT_APPEARANCES } from '../../../components/events/StatusTags';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { useBudgetText } from '../../../components/listings/useBudgetText';
import { useOpenListing } from '../../../components/listings/useOpenListing';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { joinDetails } from '../../../i18n/joinDetails';
import { type Translate, useTranslation } from '../../../i18n/useTranslation';

/** One tile format for all listing types, which the favorites mix. */
export function FavoriteCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const openListing = useOpenListing();
  const inactiveTag = getInactiveTag(listing, t);

  return (
    <PhotoCard
      listing={listing}
      format="tile"
      coverUrl={listing.listingType === 'event' ? listing.coverUrl : listing.photos[0]}
      onPress={() => openListing(listing)}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {listing.listingType === 'equipment' ? listing.name : listing.title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(t(`listings.types.${listing.listingType}`), getCityName(listing.city))}
      </Text>
      {inactiveTag ? <Tag {...inactiveTag} /> : <PriceOrDate listing={listing} />}
    </PhotoCard>
  );
}

function PriceOrDate({ listing }: { listing: Listing }) {
  const { formatDate } = useTranslation();
  const getBudgetText = useBudgetText();
  const dateVariant = useIsNarrowWindow() ? 'smallStrong' : 'price';

  switch (listing.listingType) {
    case 'service':
      return <UnitPrice price={listing.price} unit={listing.priceUnit} />;
    case 'equipment':
      return <UnitPrice price={listing.dailyPrice} unit="day" />;
    case 'order':
      return <Text variant="price">{getBudgetText(listing)}</Text>;
    case 'event':
      return <Text variant={dateVariant}>{formatDate(listing.startsAt)}</Text>;
  }
}

/** A favorite stays in the list after it has left Discover; the tag says why it left. */
function getInactiveTag(listing: Listing, t: Translate): ComponentProps<typeof Tag> | null {
  switch (listing.listingType) {
    case 'service':
    case 'equipment':
      return listing.active ? null : { label: t('discover.favorites.paused'), icon: Pause };
    case 'order':
      if (listing.status === 'open') return null;
      return { label: t(`orders.status.${listing.status}`), icon: Lock };
    case 'event': {
      const state = getEventState(listing);
      if (state === 'scheduled') return null;
      return { label: t(`discover.favorites.${state}`), ...EVENT_APPEARANCES[state] };
    }
  }
}
