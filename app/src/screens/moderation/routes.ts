import type { RouteTable } from '../routes';
import { ModerationQueueScreen } from './ModerationQueueScreen';

export type ModerationParams = {
  ModerationQueue: undefined;
};

export const moderationRoutes: RouteTable<ModerationParams> = {
  ModerationQueue: { component: ModerationQueueScreen, path: 'moderation' },
};
