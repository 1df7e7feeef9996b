import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileResponse } from '../../api/generated';
import { useGetProfileQuery } from '../../api/profiles';
import { useCityName } from '../../components/cities/cityNames';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { getVisibleData, QueryState } from '../../components/feedback/QueryState';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useShareMenuItem } from '../../components/listings/useShareMenuItem';
import { Card } from '../../components/primitives/Card';
import { Column } from '../../components/primitives/Flex';
import { IconLabel } from '../../components/primitives/IconLabel';
import { Text } from '../../components/primitives/Text';
import { UserReviewsSection } from '../../components/reviews/UserReviewsSection';
import { useBlockMenuItem, useReportMenuItem } from '../../components/safety/useSafetyMenuItems';
import { MenuButton } from '../../components/sheets/MenuSheet';
import { Avatar } from '../../components/users/Avatar';
import { MessageButton } from '../../components/users/MessageButton';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';
import { PROFILE_LISTING_TYPES, type ProfileListingType } from './listingTypes';
import { ProfileAbout } from './ProfileAbout';
import { ProfileStats } from './ProfileStats';
import { PublicListingSection } from './PublicListingSection';

const AVATAR_SIZE = 88;
const NAME_BOTTOM_OFFSET = AVATAR_SIZE + spacing.huge;

export function PublicProfileScreen({ route }: RootScreenProps<'PublicProfile'>) {
  const profileQuery = useGetProfileQuery({ userId: route.params.userId });
  const visibleProfile = getVisibleData(profileQuery);
  const [isNameHidden, setIsNameHidden] = useState(false);

  return (
    <Screen
      title={isNameHidden ? visibleProfile?.displayName : undefined}
      headerActions={visibleProfile && <ProfileMenu profile={visibleProfile} />}
    >
      <QueryState query={profileQuery} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ProfileDetails
            profile={profile}
            onRefresh={profileQuery.refetch}
            onScroll={(offset) => setIsNameHidden(offset > NAME_BOTTOM_OFFSET)}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ProfileDetails({
  profile,
  onRefresh,
  onScroll,
}: {
  profile: ProfileResponse;
  onRefresh: () => unknown;
  onScroll: (offset: number) => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const isViewer = useAccount().id === profile.id;
  const memberSince = t('profile.memberSince', { year: new Date(profile.createdAt).getFullYear() });
  const getListingCount = (listingType: ProfileListingType) => profile[`${listingType}Count`];
  const listingTypes = PROFILE_LISTING_TYPES.filter(
    (listingType) => getListingCount(listingType) > 0,
  );

  return (
    <>
      <ScrollContent onRefresh={onRefresh} onScroll={onScroll}>
        <Column align="center" gap="sm">
          <Avatar user={profile} size={AVATAR_SIZE} />
          <Text role="heading" variant="title" align="center" style={styles.name}>
            {profile.displayName}
          </Text>
          <IconLabel icon={MapPin} label={joinDetails(getCityName(profile.city), memberSince)} />
        </Column>
        <ProfileStats user={profile} />
        <ProfileAbout user={profile} />
        {/* A changed count in a key remounts its section, which refetches it. */}
        {listingTypes.map((listingType) => (
          <PublicListingSection
            key={`${listingType}/${getListingCount(listingType)}`}
            ownerId={profile.id}
            listingType={listingType}
          />
        ))}
        <UserReviewsSection key={profile.reviewCount} user={profile} />
        {listingTypes.length === 0 && profile.reviewCount === 0 && (
          <Card>
            <EmptyState
              icon={Sprout}
              tone="success"
              title={t('profile.empty.title')}
              message={t('profile.empty.message')}
              isCompact
            />
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        {isViewer ? (
          <Button
            label={t('profile.edit')}
            icon={Pencil}
            requiresConnection
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <MessageButton participantId={profile.id} variant="primary" />
        )}
      </ActionBar>
    </>
  );
}

function ProfileMenu({ profile }: { profile: ProfileResponse }) {
  const isViewer = useAccount().id === profile.id;
  const shareItem = useShareMenuItem(profile.displayName, `users/${profile.id}`);
  const reportItem = useReportMenuItem('user', profile.id);
  const blockItem = useBlockMenuItem(profile);
  return <MenuButton items={isViewer ? [shareItem] : [shareItem, reportItem, blockItem]} />;
}

function ProfileSkeleton() {
  return (
    <Column align="center" gap="md" style={styles.skeleton}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} isRound />
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="65%" />
      <SkeletonBlock height={78} />
      <SkeletonBlock height={48} />
      <SkeletonBlock height={180} />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  skeleton: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
