import type { RouteTable } from '../routes';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationRoutes: RouteTable<NotificationParams> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
