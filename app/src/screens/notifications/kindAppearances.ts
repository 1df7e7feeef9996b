import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import TagIcon from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';

import type { NotificationKind } from '../../api/generated';
import type { TagAppearance } from '../../components/primitives/Tag';

export const KIND_APPEARANCES: Record<NotificationKind, Required<TagAppearance>> = {
  order_requested: { icon: ClipboardList, tone: 'accent' },
  order_request_declined: { icon: CircleX, tone: 'neutral' },
  order_request_withdrawn: { icon: Undo, tone: 'neutral' },
  order_updated: { icon: Pencil, tone: 'info' },
  offer_received: { icon: TagIcon, tone: 'accent' },
  offer_updated: { icon: Pencil, tone: 'accent' },
  offer_withdrawn: { icon: Undo, tone: 'neutral' },
  offer_accepted: { icon: BriefcaseBusiness, tone: 'success' },
  offer_declined: { icon: CircleX, tone: 'neutral' },
  project_marked_done: { icon: CircleCheck, tone: 'accent' },
  project_reopened: { icon: Hammer, tone: 'info' },
  project_completed: { icon: CircleCheck, tone: 'success' },
  project_cancelled: { icon: CircleX, tone: 'danger' },
  project_event_moved: { icon: CalendarClock, tone: 'info' },
  project_event_cancelled: { icon: CalendarX, tone: 'danger' },
  project_reminder: { icon: AlarmClock, tone: 'info' },
  project_confirmation_reminder: { icon: AlarmClock, tone: 'accent' },
  project_review_reminder: { icon: Star, tone: 'accent' },
  project_review_received: { icon: Star, tone: 'success' },
  booking_requested: { icon: CalendarPlus, tone: 'accent' },
  booking_approved: { icon: CalendarCheck, tone: 'success' },
  booking_declined: { icon: CalendarX, tone: 'neutral' },
  booking_expired: { icon: CalendarX, tone: 'neutral' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  booking_returned: { icon: PackageCheck, tone: 'success' },
  booking_overdue: { icon: TriangleAlert, tone: 'danger' },
  booking_event_moved: { icon: CalendarClock, tone: 'info' },
  booking_event_cancelled: { icon: CalendarX, tone: 'danger' },
  booking_pick_up_reminder: { icon: AlarmClock, tone: 'info' },
  booking_return_reminder: { icon: AlarmClock, tone: 'info' },
  booking_review_reminder: { icon: Star, tone: 'accent' },
  booking_review_received: { icon: Star, tone: 'success' },
  application_received: { icon: Ticket, tone: 'accent' },
  application_withdrawn: { icon: Undo, tone: 'neutral' },
  application_accepted: { icon: Ticket, tone: 'success' },
  application_rejected: { icon: CircleX, tone: 'neutral' },
  event_moved: { icon: CalendarClock, tone: 'info' },
  event_cancelled: { icon: CalendarX, tone: 'danger' },
  event_reminder: { icon: AlarmClock, tone: 'info' },
  saved_search_matched: { icon: Search, tone: 'info' },
  content_approved: { icon: ShieldCheck, tone: 'success' },
  content_removed: { icon: ShieldAlert, tone: 'danger' },
};
