import UserCheck from 'lucide-react-native/icons/user-check';

import type { SuspendedUserResponse } from '../../api/generated';
import { useLiftSuspensionMutation, useSuspendedUsersInfiniteQuery } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardListSkeleton } from '../../components/feedback/Skeleton';
import { showToast } from '../../components/feedback/toast';
import { PagedList } from '../../components/layout/PagedList';
import { Card, CardActions } from '../../components/primitives/Card';
import { Column, Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { Avatar } from '../../components/users/Avatar';
import { useTranslation } from '../../i18n/useTranslation';

export function SuspendedUserList() {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useSuspendedUsersInfiniteQuery()}
      renderItem={renderSuspendedUser}
      skeleton={<CardListSkeleton />}
      emptyState={
        <EmptyState
          icon={UserCheck}
          tone="success"
          title={t('moderation.suspended.emptyTitle')}
          message={t('moderation.suspended.emptyMessage')}
        />
      }
    />
  );
}

function renderSuspendedUser(user: SuspendedUserResponse) {
  return <SuspendedUserCard user={user} />;
}

function SuspendedUserCard({ user }: { user: SuspendedUserResponse }) {
  const { t, formatDate } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{user.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {t('moderation.suspended.since', { date: formatDate(user.suspendedAt) })}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="textSecondary">
        {user.suspensionReason}
      </Text>
      <CardActions>
        <Button
          label={t('moderation.lift.action')}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={() => openSheet(<LiftSuspensionSheet user={user} />)}
        />
      </CardActions>
    </Card>
  );
}

function LiftSuspensionSheet({ user }: { user: SuspendedUserResponse }) {
  const { t } = useTranslation();
  const [liftSuspension] = useLiftSuspensionMutation();

  async function reinstateUser() {
    await liftSuspension({ userId: user.id }).unwrap();
    showToast('success', t('moderation.lift.done'));
  }

  return (
    <ConfirmSheet
      icon={UserCheck}
      title={t('moderation.lift.title', { name: user.displayName })}
      message={t('moderation.lift.message')}
      confirmLabel={t('moderation.lift.action')}
      onConfirm={reinstateUser}
    />
  );
}
