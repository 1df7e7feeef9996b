import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useListingsInfiniteQuery } from '../../api/discovery';
import { getPageItems } from '../../api/pagination';
import { ListingCard } from '../../components/cards/ListingCard';
import { QueryState } from '../../components/feedback/QueryState';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { Section } from '../../components/layout/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import type { ProfileListingType } from './listingTypes';

// The next card stays partly visible, which shows that the row scrolls.
const CARD_WIDTH_FRACTIONS: Record<ProfileListingType, number> = {
  service: 0.82,
  event: 0.82,
  equipment: 0.45,
};

interface PublicListingSectionProps {
  ownerId: string;
  listingType: ProfileListingType;
}

/** An endless horizontal list of a user's listings of one type. */
export function PublicListingSection({ ownerId, listingType }: PublicListingSectionProps) {
  const { t } = useTranslation();
  const query = useListingsInfiniteQuery({ listingType, ownerId });
  const listings = getPageItems(query.currentData);
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const isFullWidth = listings.length === 1 && listingType !== 'equipment';
  const cardWidth = contentWidth * (isFullWidth ? 1 : CARD_WIDTH_FRACTIONS[listingType]);

  return (
    <Section title={t(`listings.segments.${listingType}`)}>
      <QueryState
        query={query}
        skeleton={<SkeletonBlock width={cardWidth} height={180} />}
        isCompact
      >
        {() => (
          <FlatList
            horizontal
            data={listings}
            renderItem={({ item }) => (
              <View style={{ width: cardWidth }}>
                <ListingCard listing={item} />
              </View>
            )}
            initialNumToRender={3}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.listContent}
          />
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_PADDING },
  listContent: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
