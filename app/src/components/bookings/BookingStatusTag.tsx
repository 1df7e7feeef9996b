import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n/useTranslation';
import { Tag, type TagAppearance } from '../primitives/Tag';
import type { BookingStage } from './bookingStage';

const APPEARANCES: Record<BookingStage, TagAppearance> = {
  requested: { icon: Clock, tone: 'accent' },
  expired: { icon: Clock, tone: 'neutral' },
  approved: { icon: CalendarCheck, tone: 'success' },
  started: { icon: CircleDot, tone: 'info' },
  due_today: { icon: Undo, tone: 'info' },
  overdue: { icon: TriangleAlert, tone: 'danger' },
  returned: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
  cancelled: { icon: X, tone: 'neutral' },
};

export function BookingStatusTag({ stage }: { stage: BookingStage }) {
  const { t } = useTranslation();
  return <Tag label={t(`bookings.status.${stage}`)} {...APPEARANCES[stage]} />;
}
