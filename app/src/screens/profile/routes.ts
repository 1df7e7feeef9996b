import type { RouteTable } from '../routes';

export type ProfileParams = {
  EditProfile: undefined;
  PublicProfile: { userId: string };
};

export const profileRoutes: Partial<RouteTable<ProfileParams>> = {};
