import Ban from 'lucide-react-native/icons/ban';

import { useBlocksInfiniteQuery, useUnblockUserMutation } from '../../api/blocks';
import type { BlockResponse, UserSummary } from '../../api/generated';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowListSkeleton } from '../../components/feedback/RowListSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { Avatar } from '../../components/users/Avatar';
import { useUserName } from '../../components/users/useUserName';
import { useTranslation } from '../../i18n/useTranslation';

export function BlockedUsersScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.blocked.title')}>
      <PagedList
        query={useBlocksInfiniteQuery()}
        renderItem={renderBlock}
        skeleton={<RowListSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            icon={Ban}
            tone="neutral"
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function renderBlock(block: BlockResponse) {
  return <BlockCard block={block} />;
}

function BlockCard({ block: { user, createdAt } }: { block: BlockResponse }) {
  const { t, formatDate } = useTranslation();
  const getUserName = useUserName();
  const openSheet = useOpenSheet();

  return (
    <CardList>
      <ListRow
        leading={<Avatar user={user} />}
        title={getUserName(user)}
        subtitle={formatDate(createdAt)}
        action={
          <TextButton
            label={t('settings.blocked.unblock')}
            requiresConnection
            onPress={() => openSheet(<UnblockSheet user={user} />)}
          />
        }
      />
    </CardList>
  );
}

function UnblockSheet({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const [unblockUser] = useUnblockUserMutation();

  return (
    <ConfirmSheet
      icon={Ban}
      title={t('settings.blocked.unblockTitle', { name: getUserName(user) })}
      message={t('settings.blocked.unblockMessage')}
      confirmLabel={t('settings.blocked.unblock')}
      onConfirm={() => unblockUser({ userId: user.id }).unwrap()}
    />
  );
}
