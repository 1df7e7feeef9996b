import type { RouteTable } from '../routes';

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationRoutes: Partial<RouteTable<NotificationParams>> = {};
