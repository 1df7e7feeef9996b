import { NotificationsScreen } from './NotificationsScreen';
import type { RouteTable } from '../routes';

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationRoutes: RouteTable<NotificationParams> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
