import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EquipmentResponse, EventResponse, ServiceResponse } from '../../api/generated';
import { getEventState } from '../../components/events/eventSchedule';
import { EventStateTag } from '../../components/events/StatusTags';
import { useOrganizerMenuItems } from '../../components/events/useOrganizerMenuItems';
import { useIsNarrowWindow } from '../../components/layout/useIsNarrowWindow';
import { getListingContent, type ProfileListing } from '../../components/listings/listingContent';
import { ListingThumbnail } from '../../components/listings/ListingCover';
import { useOpenListing } from '../../components/listings/useOpenListing';
import { useOwnerActions } from '../../components/listings/useOwnerActions';
import { Column } from '../../components/primitives/Flex';
import { ListRow } from '../../components/primitives/ListRow';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { MenuButton, type MenuItems } from '../../components/sheets/MenuSheet';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { size, spacing } from '../../theme/tokens';

export function OwnListingRow({ listing }: { listing: ProfileListing }) {
  return listing.listingType === 'event' ? (
    <EventRow event={listing} />
  ) : (
    <PricedRow listing={listing} />
  );
}

function PricedRow({ listing }: { listing: ServiceResponse | EquipmentResponse }) {
  const { menuItems } = useOwnerActions(listing);
  const caption = usePriceCaption(listing);
  return (
    <RowLayout
      listing={listing}
      caption={caption}
      status={<VisibilityTag isActive={listing.active} />}
      menuItems={menuItems}
    />
  );
}

function EventRow({ event }: { event: EventResponse }) {
  const { formatDate, formatTime } = useTranslation();
  const menuItems = useOrganizerMenuItems(event);
  return (
    <RowLayout
      listing={event}
      caption={joinDetails(formatDate(event.startsAt), formatTime(event.startsAt))}
      status={<EventStatusTag event={event} />}
      menuItems={menuItems}
    />
  );
}

interface RowLayoutProps {
  listing: ProfileListing;
  caption: string;
  status: ReactNode;
  menuItems: MenuItems;
}

function RowLayout({ listing, caption, status, menuItems }: RowLayoutProps) {
  const openListing = useOpenListing();
  const thumbnailSize = useIsNarrowWindow() ? size.touchTarget : undefined;
  const { title, category, photos } = getListingContent(listing);

  return (
    <ListRow
      title={title}
      leading={<ListingThumbnail url={photos[0]} category={category} size={thumbnailSize} />}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {status}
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

function usePriceCaption(listing: ServiceResponse | EquipmentResponse): string {
  const { t, formatPrice } = useTranslation();
  if (listing.listingType === 'equipment') {
    return joinDetails(
      `${formatPrice(listing.dailyPrice)} ${t('cards.units.day')}`,
      t('cards.unitCount', { count: listing.quantity }),
    );
  }
  if (listing.price === 0) return t('listings.negotiablePrice');
  return `${formatPrice(listing.price)} ${t(`cards.units.${listing.priceUnit}`)}`;
}

function VisibilityTag({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  if (!isActive) return <Tag label={t('profile.status.paused')} icon={Pause} />;
  return <Tag label={t('profile.status.published')} icon={Check} tone="success" />;
}

function EventStatusTag({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const state = getEventState(event);
  const count = event.pendingApplicationCount;
  if (state !== 'scheduled') return <EventStateTag state={state} />;
  if (!count) return <VisibilityTag isActive />;
  return <Tag label={t('profile.status.newApplications', { count })} icon={Clock} tone="accent" />;
}

const styles = StyleSheet.create({ menuButton: { marginHorizontal: -spacing.md } });
