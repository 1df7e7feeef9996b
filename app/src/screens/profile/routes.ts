import type { RouteTable } from '../routes';
import type { OptionalProfileField } from './CompletionCard';
import { EditProfileScreen } from './EditProfileScreen';
import { PortfolioScreen } from './Portfolio';
import { PublicProfileScreen } from './PublicProfileScreen';

export type ProfileParams = {
  EditProfile: { focusedField: OptionalProfileField } | undefined;
  PublicProfile: { userId: string };
  Portfolio: { urls: string[] };
};

export const profileRoutes: RouteTable<ProfileParams> = {
  EditProfile: { component: EditProfileScreen, isModal: true },
  PublicProfile: { component: PublicProfileScreen, path: 'users/:userId' },
  Portfolio: { component: PortfolioScreen },
};
