import { ModerationQueueScreen } from './ModerationQueueScreen';
import type { RouteTable } from '../routes';

export type ModerationParams = {
  ModerationQueue: undefined;
};

export const moderationRoutes: RouteTable<ModerationParams> = {
  ModerationQueue: { component: ModerationQueueScreen, path: 'moderation' },
};
