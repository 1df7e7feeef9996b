import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Sprout from 'lucide-react-native/icons/sprout';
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
import { PROFILE_LISTING_TYPES } from './listingTypes';
import { ProfileAbout } from './ProfileAbout';
import { ProfileStats } from './ProfileStats';
import { PublicListingSection } from './PublicListingSection';

const AVATAR_SIZE = 88;

export function PublicProfileScreen({ route }: RootScreenProps<'PublicProfile'>) {
  const profileQuery = useGetProfileQuery({ userId: route.params.userId });
  const visibleProfile = getVisibleData(profileQuery);

  return (
    <Screen headerActions={visibleProfile && <ProfileMenu profile={visibleProfile} />}>
      <QueryState query={profileQuery} skeleton={<ProfileSkeleton />}>
        {(profile) => <ProfileDetails profile={profile} onRefresh={profileQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}

function ProfileDetails({
  profile,
  onRefresh,
}: {
  profile: ProfileResponse;
  onRefresh: () => unknown;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const isViewer = useAccount().id === profile.id;
  const memberSince = t('profile.memberSince', { year: new Date(profile.createdAt).getFullYear() });
  const listingTypes = PROFILE_LISTING_TYPES.filter(
    (listingType) => profile[`${listingType}Count`] > 0,
  );

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Column align="center" gap="sm">
          <Avatar user={profile} size={AVATAR_SIZE} />
          <Text role="heading" variant="title" align="center" style={styles.name}>
            {profile.displayName}
          </Text>
          <IconLabel icon={MapPin} label={joinDetails(getCityName(profile.city), memberSince)} />
        </Column>
        <ProfileStats user={profile} />
        <ProfileAbout user={profile} />
        {listingTypes.map((listingType) => (
          <PublicListingSection key={listingType} ownerId={profile.id} listingType={listingType} />
        ))}
        <UserReviewsSection user={profile} />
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
  const navigation = useNavigation();
  const isViewer = useAccount().id === profile.id;
  const shareItem = useShareMenuItem(profile.displayName, `users/${profile.id}`);
  const reportItem = useReportMenuItem('user', profile.id, navigation.goBack);
  const blockItem = useBlockMenuItem(profile, navigation.goBack);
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
