import type { RouteTable } from '../routes';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { HelpScreen } from './HelpScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  BlockedUsers: undefined;
  Help: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'settings/blocked' },
  Help: { component: HelpScreen, path: 'help' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
