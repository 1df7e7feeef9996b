import type { RouteTable } from '../routes';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: Partial<RouteTable<SettingsParams>> = {};
