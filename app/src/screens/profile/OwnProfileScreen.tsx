import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';

import { useGetAccountQuery } from '../../api/account';
import { useOwnEquipmentInfiniteQuery } from '../../api/equipment';
import { useOwnEventsInfiniteQuery } from '../../api/events';
import { useReportsInfiniteQuery } from '../../api/moderation';
import { useOwnServicesInfiniteQuery } from '../../api/services';
import { useCityName } from '../../components/cities/cityNames';
import { IconButton } from '../../components/controls/IconButton';
import { useReportFetchTime } from '../../components/feedback/OfflineStrip';
import { TabScreen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { CardList } from '../../components/primitives/Card';
import { Column, Row } from '../../components/primitives/Flex';
import { IconLabel } from '../../components/primitives/IconLabel';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { UserReviewsSection } from '../../components/reviews/UserReviewsSection';
import { Avatar } from '../../components/users/Avatar';
import { ROLE_APPEARANCES } from '../../components/users/roles';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { CompletionCard } from './CompletionCard';
import { LISTING_CREATION, PROFILE_LISTING_TYPES, useAddListing } from './listingTypes';
import { ModerationLink } from './ModerationLink';
import { OwnListingSection } from './OwnListingSection';
import { ProfileAbout } from './ProfileAbout';
import { ProfileStats } from './ProfileStats';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const accountQuery = useGetAccountQuery();
  const listingQueries = {
    service: useOwnServicesInfiniteQuery(),
    event: useOwnEventsInfiniteQuery(),
    equipment: useOwnEquipmentInfiniteQuery(),
  };
  const reportsQuery = useReportsInfiniteQuery('open', { skip: !account.isModerator });
  useReportFetchTime(accountQuery.fulfilledTimeStamp);

  function refreshProfile() {
    if (account.isModerator) void reportsQuery.refetch();
    return Promise.all(
      [accountQuery, ...Object.values(listingQueries)].map((query) => query.refetch()),
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.Profile')}
      headerActions={
        <>
          <IconButton
            icon={Heart}
            label={t('discover.favorites.title')}
            variant="outlined"
            onPress={() => navigation.navigate('Favorites')}
          />
          <IconButton
            icon={Settings}
            label={t('profile.settings')}
            variant="outlined"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollContent onRefresh={refreshProfile}>
        <AccountHeader />
        {account.isModerator && <ModerationLink query={reportsQuery} />}
        <CompletionCard />
        <ProfileStats user={account} />
        <ProfileAbout user={account} />
        {PROFILE_LISTING_TYPES.map((listingType) => (
          <OwnListingSection
            key={listingType}
            listingType={listingType}
            query={listingQueries[listingType]}
          />
        ))}
        <CardList>
          <ListRow
            title={t('discover.savedSearches.title')}
            icon={BellRing}
            hasChevron
            onPress={() => navigation.navigate('SavedSearches')}
          />
          <ListRow
            title={t('profile.viewPublic')}
            icon={Eye}
            hasChevron
            onPress={() => navigation.navigate('PublicProfile', { userId: account.id })}
          />
        </CardList>
        <UserReviewsSection key={account.reviewCount} user={account} />
        <RoleSuggestions />
      </ScrollContent>
    </TabScreen>
  );
}

function AccountHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const getCityName = useCityName();

  return (
    <Row gap="lg" align="flex-start">
      <Avatar user={account} size={76} />
      <Column fill gap="xs">
        <Row gap="sm" align="flex-start">
          <Column fill gap="xxs">
            <Text variant="section">{account.displayName}</Text>
            <IconLabel icon={MapPin} label={getCityName(account.city)} />
          </Column>
          <IconButton
            icon={Pencil}
            label={t('profile.edit')}
            variant="outlined"
            requiresConnection
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
        <Row wrap gap="xs">
          {account.roles.map((role) => (
            <Tag key={role} label={t(`account.roles.${role}.name`)} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

/** Offers a first listing of each type whose role the user lacks. */
function RoleSuggestions() {
  const { t } = useTranslation();
  const { roles } = useAccount();
  const addListing = useAddListing();
  const listingTypes = PROFILE_LISTING_TYPES.filter(
    (listingType) => !roles.includes(LISTING_CREATION[listingType].role),
  );
  if (listingTypes.length === 0) return null;

  return (
    <Section title={t('profile.roleSuggestions')}>
      <CardList>
        {listingTypes.map((listingType) => {
          const { role } = LISTING_CREATION[listingType];
          return (
            <ListRow
              key={role}
              title={t(`account.roles.${role}.title`)}
              subtitle={t(`account.roles.${role}.description`)}
              leading={<IconTile {...ROLE_APPEARANCES[role]} />}
              hasChevron
              onPress={() => addListing(listingType)}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
