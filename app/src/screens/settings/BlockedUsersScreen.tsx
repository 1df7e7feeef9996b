import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';

import { useBlocksInfiniteQuery, useUnblockUserMutation } from '../../api/blocks';
import type { BlockResponse, UserSummary } from '../../api/generated';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowListSkeleton } from '../../components/feedback/RowListSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/primitives/Card';
import { Column, Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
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
        skeleton={<BlockListSkeleton />}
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

function BlockListSkeleton() {
  return (
    <Column gap="md">
      <RowListSkeleton rowCount={1} />
      <RowListSkeleton rowCount={1} />
      <RowListSkeleton rowCount={1} />
    </Column>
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
    <Card>
      <Row wrap gap="sm" justify="flex-end">
        <Row gap="md" style={styles.user}>
          <Avatar user={user} />
          <Column fill gap="xxs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {getUserName(user)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('settings.blocked.since', { date: formatDate(createdAt) })}
            </Text>
          </Column>
        </Row>
        <Button
          label={t('settings.blocked.unblock')}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={() => openSheet(<UnblockSheet user={user} />)}
        />
      </Row>
    </Card>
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

// The button wraps below a name that would otherwise break inside a word.
const styles = StyleSheet.create({ user: { flexGrow: 1, flexBasis: 168 } });
