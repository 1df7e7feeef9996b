import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Search from 'lucide-react-native/icons/search';
import Speaker from 'lucide-react-native/icons/speaker';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Role } from '../../api/generated';
import type { TagAppearance } from '../primitives/Tag';

export type OptionalRole = Exclude<Role, 'client'>;

export const OPTIONAL_ROLES: OptionalRole[] = ['performer', 'organizer', 'rental'];

export const ROLE_APPEARANCES: Record<Role, Required<TagAppearance>> = {
  client: { icon: Search, tone: 'success' },
  performer: { icon: BriefcaseBusiness, tone: 'accent' },
  organizer: { icon: Ticket, tone: 'danger' },
  rental: { icon: Speaker, tone: 'info' },
};
