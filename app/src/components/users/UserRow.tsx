import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { UserSummary } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { Row } from '../primitives/Flex';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { Avatar } from './Avatar';
import { Rating } from './Rating';
import { useUserName } from './useUserName';

interface UserRowProps {
  user: UserSummary;
  /** The user's part in what the screen shows. Without it the row shows their reputation. */
  caption?: string;
  trailing?: ReactNode;
  action?: ReactNode;
}

/** A row for a CardList that opens the profile of `user`. */
export function UserRow({ user, caption, trailing, action }: UserRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const isViewer = useAccount().id === user.id;
  const hasProfile = !user.isDeleted && !isViewer;

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={isViewer ? t('common.user.you') : getUserName(user)}
      subtitle={caption ?? (!user.isDeleted && <Reputation user={user} />)}
      trailing={trailing}
      action={hasProfile && action}
      hasChevron={hasProfile && !action && !trailing}
      onPress={
        hasProfile ? () => navigation.navigate('PublicProfile', { userId: user.id }) : undefined
      }
    />
  );
}

export function Reputation({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const counts = [
    user.completedProjectCount > 0 &&
      t('common.user.projectCount', { count: user.completedProjectCount }),
    user.completedRentalCount > 0 &&
      t('common.user.rentalCount', { count: user.completedRentalCount }),
  ].filter(Boolean);

  return (
    <Row wrap style={{ columnGap: spacing.sm }}>
      {(user.rating !== null || counts.length === 0) && <Rating user={user} />}
      {counts.length > 0 && (
        <Text variant="caption" color="textMuted">
          {joinDetails(...counts)}
        </Text>
      )}
    </Row>
  );
}
