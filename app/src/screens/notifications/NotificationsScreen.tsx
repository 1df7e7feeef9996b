import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useMemo } from 'react';

import type { NotificationResponse } from '../../api/generated';
import {
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
} from '../../api/notifications';
import { getPageItems } from '../../api/pagination';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowListSkeleton } from '../../components/feedback/RowListSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { Column } from '../../components/primitives/Flex';
import { getLocalDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { NotificationRow } from './NotificationRow';

function getGroupName(notification: NotificationResponse | undefined) {
  if (!notification) return undefined;
  return getLocalDate(notification.createdAt) < getLocalDate() ? 'earlier' : 'today';
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notificationsQuery = useNotificationsInfiniteQuery();
  const pages = notificationsQuery.currentData;
  const notifications = useMemo(() => getPageItems(pages), [pages]);

  const renderNotification = useCallback(
    (notification: NotificationResponse, index: number) => {
      const groupName = getGroupName(notification);
      const isFirstInGroup = groupName !== getGroupName(notifications[index - 1]);
      return (
        <Column gap="xs">
          {isFirstInGroup && groupName && (
            <Section variant="label" title={t(`notifications.${groupName}`)} />
          )}
          <NotificationRow
            notification={notification}
            isFirstInGroup={isFirstInGroup}
            isLastInGroup={groupName !== getGroupName(notifications[index + 1])}
          />
        </Column>
      );
    },
    [notifications, t],
  );

  return (
    <Screen title={t('notifications.title')} headerActions={<MarkAllReadButton />}>
      <PagedList
        query={notificationsQuery}
        renderItem={renderNotification}
        rowGap="none"
        header={pages && <PushPermissionBanner />}
        skeleton={<RowListSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button
              label={t('notifications.empty.action')}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('Settings')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { data } = useGetUnreadNotificationCountQuery();
  const [markRead] = useMarkNotificationsReadMutation();
  if (!data?.unreadCount) return null;

  return (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      requiresConnection
      onPress={() => markRead({ markNotificationsReadRequest: {} }).unwrap()}
    />
  );
}
