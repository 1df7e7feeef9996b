import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { ApplicationResponse } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { Tag } from '../primitives/Tag';
import { getEventState } from './eventSchedule';

export const EVENT_APPEARANCES = {
  cancelled: { icon: CalendarX, tone: 'danger' },
  ended: { icon: CalendarCheck, tone: 'neutral' },
} as const;

const APPLICATION_APPEARANCES = {
  pending: { icon: Clock, tone: 'accent' },
  accepted: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  withdrawn: { icon: Undo, tone: 'neutral' },
} as const;

export function EventStateTag({ state }: { state: keyof typeof EVENT_APPEARANCES }) {
  const { t } = useTranslation();
  return <Tag label={t(`events.status.${state}`)} {...EVENT_APPEARANCES[state]} />;
}

export function ApplicationStatusTag({
  application: { event, status },
}: {
  application: ApplicationResponse;
}) {
  const { t } = useTranslation();
  const eventState = getEventState(event);

  // Cancelling an event rejects its pending applications, which is no decision about an applicant.
  if (eventState === 'cancelled') return <EventStateTag state="cancelled" />;
  if (eventState === 'ended' && status === 'pending') return <EventStateTag state="ended" />;
  return <Tag label={t(`applications.status.${status}`)} {...APPLICATION_APPEARANCES[status]} />;
}
