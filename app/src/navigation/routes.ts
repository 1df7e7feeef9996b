import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthParams } from '../screens/auth/routes';
import { type ChatParams, chatRoutes } from '../screens/chat/routes';
import {
  type DiscoverParams,
  discoverRoutes,
  type DiscoverTabParams,
} from '../screens/discover/routes';
import { type EventParams, eventRoutes } from '../screens/events/routes';
import { type ModerationParams, moderationRoutes } from '../screens/moderation/routes';
import { type NotificationParams, notificationRoutes } from '../screens/notifications/routes';
import { type OrderParams, orderRoutes } from '../screens/orders/routes';
import { type PhotoParams, photoRoutes } from '../screens/photos/routes';
import { type ProfileParams, profileRoutes } from '../screens/profile/routes';
import { type RentalParams, rentalRoutes } from '../screens/rental/routes';
import { type ReviewParams, reviewRoutes } from '../screens/reviews/routes';
import { type ServiceParams, serviceRoutes } from '../screens/services/routes';
import { type SettingsParams, settingsRoutes } from '../screens/settings/routes';

export type TabParams = {
  Discover: DiscoverTabParams | undefined;
  Activity: undefined;
  Messages: undefined;
  Profile: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AuthParams,
        ChatParams,
        DiscoverParams,
        EventParams,
        ModerationParams,
        NotificationParams,
        OrderParams,
        PhotoParams,
        ProfileParams,
        RentalParams,
        ReviewParams,
        ServiceParams,
        SettingsParams {
      Home: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}

/** The stack screens of a user who has completed onboarding. */
export const marketplaceRoutes = {
  ...chatRoutes,
  ...discoverRoutes,
  ...eventRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...photoRoutes,
  ...profileRoutes,
  ...rentalRoutes,
  ...reviewRoutes,
  ...serviceRoutes,
  ...settingsRoutes,
};

/** Returns the id of the resource that a route shows, which is the first parameter of its path. */
export function getResourceId({ name, params }: { name: string; params?: object }): unknown {
  const path = marketplaceRoutes[name as keyof typeof marketplaceRoutes]?.path;
  const parameterName = path?.match(/:(\w+)/)?.[1];
  return parameterName && params?.[parameterName as keyof typeof params];
}
