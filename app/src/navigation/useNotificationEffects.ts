import { useEffect, useEffectEvent } from 'react';

import { baseApi } from '../api/baseApi';
import { LINK_PREFIX } from '../api/links';
import {
  getChangedTags,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../api/notifications';
import { useSocketEvent } from '../api/socket';
import { showToast } from '../components/feedback/toast';
import { useOpenLink } from '../components/notifications/useOpenLink';
import { joinDetails } from '../i18n/joinDetails';
import { useServices } from '../services/AppServices';
import type { PushNotification } from '../services/pushService';
import { useAppDispatch, useAppSelector, useIsOnline } from '../store/hooks';
import { useCurrentSubjectPath } from './useCurrentSubjectPath';

/** Handles the notifications and pushes of a user who has completed onboarding. */
export function useNotificationEffects(): void {
  const dispatch = useAppDispatch();
  const subjectPath = useCurrentSubjectPath();

  useSocketEvent('notification:new', ({ kind }) => {
    dispatch(baseApi.util.invalidateTags(getChangedTags(kind)));
  });
  // A notification created between the first fetch and the first connection has no event.
  useSocketEvent('connect', () => dispatch(baseApi.util.invalidateTags(['Badge'])));
  useMarkSubjectRead(subjectPath);
  usePushToasts(subjectPath);
}

/** Marks the notifications about the visible screen as read, so that they are not emailed. */
function useMarkSubjectRead(linkPath: string | undefined): void {
  const isOnline = useIsOnline();
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    if (linkPath && unreadCount > 0 && isOnline && isInForeground)
      void markRead({ markNotificationsReadRequest: { linkPath } });
  }, [isInForeground, isOnline, linkPath, markRead, unreadCount]);
}

function usePushToasts(subjectPath: string | undefined): void {
  const { pushService } = useServices();
  const openLink = useOpenLink();

  const showPush = useEffectEvent(({ title, body, link }: PushNotification) => {
    if (link.replace(LINK_PREFIX, '') === subjectPath) return;
    showToast('notification', joinDetails(title, body), () => openLink(link));
  });

  useEffect(() => pushService.onReceive((push) => showPush(push)), [pushService]);
}
