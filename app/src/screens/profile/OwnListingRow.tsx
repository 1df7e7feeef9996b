import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { EventResponse } from '../../api/generated';
import { Tag } from '../../components/primitives/Tag';
import { getListingContent, type ProfileListing } from '../../components/listings/listingContent';
import { ListingThumbnail } from '../../components/listings/ListingCover';
import { useOpenListing } from '../../components/listings/useOpenListing';
import { useOwnerActions } from '../../components/listings/useOwnerActions';
import { Column } from '../../components/primitives/Flex';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { MenuButton } from '../../components/sheets/MenuSheet';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme/tokens';

export function OwnListingRow({ listing }: { listing: ProfileListing }) {
  const openListing = useOpenListing();
  const { menuItems } = useOwnerActions(listing);
  const { title, category, photos } = getListingContent(listing);
  const caption = useCaption(listing);

  return (
    <ListRow
      title={title}
      leading={<ListingThumbnail url={photos[0]} category={category} />}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {listing.listingType === 'event' ? (
            <EventStatusTag event={listing} />
          ) : (
            <VisibilityTag isActive={listing.active} />
          )}
        </Column>
      }
      action={
        <View style={styles.menuButton}>
          <MenuButton items={menuItems} />
        </View>
      }
      onPress={() => openListing(listing)}
    />
  );
}

function useCaption(listing: ProfileListing): string {
  const { t, formatDate, formatTime, formatPrice } = useTranslation();
  switch (listing.listingType) {
    case 'service':
      if (listing.price === 0) return t('listings.negotiablePrice');
      return `${formatPrice(listing.price)} ${t(`cards.units.${listing.priceUnit}`)}`;
    case 'event':
      return joinDetails(formatDate(listing.startsAt), formatTime(listing.startsAt));
    case 'equipment':
      return joinDetails(
        `${formatPrice(listing.dailyPrice)} ${t('cards.units.day')}`,
        t('cards.unitCount', { count: listing.quantity }),
      );
  }
}

function VisibilityTag({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  if (!isActive) return <Tag label={t('cards.inactive.paused')} icon={Pause} />;
  return <Tag label={t('profile.status.published')} icon={Check} tone="success" />;
}

function EventStatusTag({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const count = event.pendingApplicationCount;
  if (event.status === 'cancelled')
    return <Tag label={t('cards.inactive.cancelled')} icon={X} tone="danger" />;
  if (hasEnded(event)) return <Tag label={t('cards.inactive.ended')} icon={History} />;
  if (count)
    return (
      <Tag label={t('profile.status.newApplications', { count })} icon={Clock} tone="accent" />
    );
  return <VisibilityTag isActive />;
}

function hasEnded(event: EventResponse): boolean {
  return event.endsAt <= Date.now();
}

const styles = StyleSheet.create({ menuButton: { marginHorizontal: -spacing.md } });
