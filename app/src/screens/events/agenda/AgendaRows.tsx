import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo from 'lucide-react-native/icons/undo-2';

import type {
  AgendaBookingEntry,
  AgendaEventEntry,
  AgendaProjectEntry,
} from '../../../api/generated';
import { getBookingStage } from '../../../components/bookings/bookingStage';
import { getCategoryAppearance } from '../../../components/listings/categories';
import { IconTile } from '../../../components/primitives/IconTile';
import { ListRow } from '../../../components/primitives/ListRow';
import { useUserName } from '../../../components/users/useUserName';
import type { CalendarDate } from '../../../i18n/calendarDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import type { AgendaEntry } from './agendaDays';

/** Shows `entry` on `date`, which is one of its days. */
export function AgendaRow({ entry, date }: { entry: AgendaEntry; date: CalendarDate }) {
  switch (entry.kind) {
    case 'project':
      return <ProjectRow entry={entry} />;
    case 'pick_up':
    case 'return':
      return <BookingRow entry={entry} />;
    case 'own_event':
    case 'application':
      return <EventRow entry={entry} date={date} />;
  }
}

function ProjectRow({ entry: { title, project } }: { entry: AgendaProjectEntry }) {
  const { t, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const isClient = useAccount().id === project.clientId;
  const name = getUserName(isClient ? project.performer : project.client);

  return (
    <ListRow
      leading={<IconTile icon={BriefcaseBusiness} />}
      title={title}
      subtitle={joinDetails(
        project.status === 'done_pending' && t('projects.timeline.markedDone'),
        project.status === 'completed' && t('projects.status.completed'),
        t('agenda.projectWith', { name }),
        formatPrice(project.price),
      )}
      hasChevron
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}

function BookingRow({ entry: { kind, title, booking } }: { entry: AgendaBookingEntry }) {
  const { t, formatDayAndMonth } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const isOwner = useAccount().id === booking.ownerId;
  const stage = getBookingStage(booking);
  const icon = kind === 'pick_up' ? getCategoryAppearance(booking.equipment.category).icon : Undo;

  return (
    <ListRow
      leading={<IconTile icon={icon} tone="info" />}
      title={t(`agenda.booking.${isOwner ? 'owner' : 'renter'}.${kind}`, { name: title })}
      subtitle={joinDetails(
        (stage === 'returned' || stage === 'overdue') && t(`bookings.status.${stage}`),
        booking.quantity > 1 && t('bookings.unitCount', { count: booking.quantity }),
        getUserName(isOwner ? booking.renter : booking.owner),
        kind === 'pick_up' &&
          booking.dayCount > 1 &&
          t('agenda.until', { end: formatDayAndMonth(booking.endDate) }),
      )}
      hasChevron
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

function EventRow({ entry, date }: { entry: AgendaEventEntry; date: CalendarDate }) {
  const { t, formatTime } = useTranslation();
  const navigation = useNavigation();
  const { event, role } = entry;

  function getTimeText(): string {
    if (date === entry.startDate) return formatTime(event.startsAt);
    if (date === entry.endDate) return t('agenda.until', { end: formatTime(event.endsAt) });
    return t('agenda.allDay');
  }

  function getRoleText(): string {
    if (entry.kind === 'own_event') return t('agenda.asOrganizer');
    return role ? t('agenda.inRole', { role }) : t('agenda.asParticipant');
  }

  return (
    <ListRow
      leading={<IconTile icon={Ticket} tone="danger" />}
      title={entry.title}
      subtitle={joinDetails(getTimeText(), getRoleText())}
      hasChevron
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
