import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPageItems } from '../../api/pagination';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { CardListSkeleton } from '../../components/feedback/Skeleton';
import { NextPageFooter, type PagedQueryResult } from '../../components/layout/PagedList';
import { Section } from '../../components/layout/Section';
import type { ProfileListing } from '../../components/listings/listingContent';
import { Card, CardList } from '../../components/primitives/Card';
import { Column } from '../../components/primitives/Flex';
import { ROLE_APPEARANCES } from '../../components/users/roles';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { LISTING_CREATION, type ProfileListingType, useAddListing } from './listingTypes';
import { OwnListingRow } from './OwnListingRow';

const COLLAPSED_ROW_COUNT = 4;

interface OwnListingSectionProps {
  listingType: ProfileListingType;
  query: PagedQueryResult<ProfileListing>;
}

/** The user's listings of one type. They stay manageable after its role is turned off. */
export function OwnListingSection({ listingType, query }: OwnListingSectionProps) {
  const { t } = useTranslation();
  const addListing = useAddListing();
  const hasRole = useAccount().roles.includes(LISTING_CREATION[listingType].role);
  const [isExpanded, setIsExpanded] = useState(false);
  const listings = getPageItems(query.currentData);
  const title = t(`profile.own.${listingType}.title`);

  if (listings.length === 0) {
    if (!hasRole) return null;
    return (
      <Section title={title}>
        <QueryState query={query} skeleton={<CardListSkeleton cardCount={1} />} isCompact>
          {() => <FirstListingPrompt listingType={listingType} />}
        </QueryState>
      </Section>
    );
  }

  const isCollapsed = !isExpanded && listings.length > COLLAPSED_ROW_COUNT;
  const visibleListings = isCollapsed ? listings.slice(0, COLLAPSED_ROW_COUNT) : listings;
  return (
    <Section
      title={title}
      action={
        <IconButton
          icon={Plus}
          label={t(`profile.own.${listingType}.add`)}
          variant="outlined"
          requiresConnection
          onPress={() => addListing(listingType)}
        />
      }
    >
      <Column style={styles.list}>
        <CardList>
          {visibleListings.map((listing) => (
            <OwnListingRow key={listing.id} listing={listing} />
          ))}
          {isCollapsed && (
            <TextButton label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
          )}
          {!isCollapsed && query.hasNextPage && (
            <NextPageFooter isFetching={query.isFetching} onPress={query.fetchNextPage} />
          )}
        </CardList>
      </Column>
    </Section>
  );
}

function FirstListingPrompt({ listingType }: { listingType: ProfileListingType }) {
  const { t } = useTranslation();
  const addListing = useAddListing();
  const { role } = LISTING_CREATION[listingType];
  // A screen has one primary button.
  const isFirstRole = useAccount().roles.find((otherRole) => otherRole !== 'client') === role;

  return (
    <Card>
      <EmptyState
        {...ROLE_APPEARANCES[role]}
        title={t(`profile.own.${listingType}.emptyTitle`)}
        message={t(`profile.own.${listingType}.emptyMessage`)}
        isCompact
      >
        <Button
          label={t(`profile.own.${listingType}.add`)}
          icon={Plus}
          variant={isFirstRole ? 'primary' : 'solid'}
          isCompact
          requiresConnection
          onPress={() => addListing(listingType)}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.xs } });
