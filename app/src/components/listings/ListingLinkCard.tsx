import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { ListingSummary } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { size, spacing } from '../../theme/tokens';
import { Card } from '../primitives/Card';
import { Column } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { ListingThumbnail } from './ListingCover';
import { useOpenListing } from './useOpenListing';

/** Links to the listing that a screen is about. For a deleted listing it is plain text. */
export function ListingLinkCard({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const typeName = t(`listings.types.${listing.listingType}`);

  return (
    <Card style={styles.card} onPress={listing.isDeleted ? undefined : () => openListing(listing)}>
      <ListingThumbnail
        url={listing.coverUrl}
        category={listing.category}
        size={size.touchTarget}
      />
      <Column fill gap="xxs">
        <Text variant="label" color="textMuted">
          {listing.isDeleted ? t('listings.deletedType', { type: typeName }) : typeName}
        </Text>
        <Text variant="smallStrong" numberOfLines={1}>
          {listing.title}
        </Text>
      </Column>
      {!listing.isDeleted && <Icon icon={ChevronRight} size={size.iconMedium} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
});
