import type { RouteTable } from '../routes';

export type ModerationParams = {
  ModerationQueue: undefined;
};

export const moderationRoutes: Partial<RouteTable<ModerationParams>> = {};
