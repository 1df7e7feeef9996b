import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import type {
  ApplicationResponse,
  BookingResponse,
  EventResponse,
  OrderResponse,
  PlannedOrderResponse,
  ProjectResponse,
  ProjectStatus,
} from '../../api/generated';
import type { CalendarDate } from '../../i18n/calendarDates';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { getBookingStage } from '../bookings/bookingStage';
import { BookingStatusTag } from '../bookings/BookingStatusTag';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { getCategoryAppearance } from '../listings/categories';
import { ListingThumbnail } from '../listings/ListingCover';
import { Column } from '../primitives/Flex';
import { IconTile } from '../primitives/IconTile';
import { ListRow } from '../primitives/ListRow';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';
import { Avatar } from '../users/Avatar';
import { useUserName } from '../users/useUserName';
import { getKyivEventDates } from './eventSchedule';
import { ApplicationStatusTag } from './StatusTags';

const LEADING_SIZE = 40;

interface PlanRowProps {
  leading: ReactNode;
  title: string;
  details: string;
  status: ReactNode;
  onPress: () => void;
}

function PlanRow({ details, status, ...rowProps }: PlanRowProps) {
  const isStatusInline = !useIsNarrowWindow();

  return (
    <ListRow
      {...rowProps}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
          {!isStatusInline && status}
        </Column>
      }
      trailing={isStatusInline && status}
    />
  );
}

/** A row names its dates only if they are not within the days of `event`, as after a move. */
function isOutsideEvent(
  event: EventResponse,
  startDate: CalendarDate,
  endDate = startDate,
): boolean {
  const eventDates = getKyivEventDates(event);
  return startDate < eventDates.startDate || endDate > eventDates.endDate;
}

export function PlannedApplicantRow({ application }: { application: ApplicationResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();

  return (
    <PlanRow
      leading={<Avatar user={application.applicant} size={LEADING_SIZE} />}
      title={application.role ?? t('events.plan.participant')}
      details={getUserName(application.applicant)}
      status={<ApplicationStatusTag application={application} />}
      onPress={() => navigation.navigate('PublicProfile', { userId: application.applicantId })}
    />
  );
}

export function PlannedOrderRow({
  order,
  project,
  event,
}: PlannedOrderResponse & { event: EventResponse }) {
  return project ? (
    <ProjectRow project={project} event={event} />
  ) : (
    <UnassignedOrderRow order={order} event={event} />
  );
}

function ProjectRow({ project, event }: { project: ProjectResponse; event: EventResponse }) {
  const { formatDate, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();

  return (
    <PlanRow
      leading={<Avatar user={project.performer} size={LEADING_SIZE} />}
      title={project.order.title}
      details={joinDetails(
        getUserName(project.performer),
        formatPrice(project.price),
        project.date && isOutsideEvent(event, project.date) && formatDate(project.date),
      )}
      status={<HireStatusTag status={project.status} />}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}

function HireStatusTag({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  if (status === 'done_pending') {
    return <Tag icon={Clock} tone="accent" label={t('projects.status.awaiting_viewer')} />;
  }
  const label = t(status === 'completed' ? 'projects.status.completed' : 'events.plan.hired');
  return <Tag icon={Check} tone="success" label={label} />;
}

function UnassignedOrderRow({ order, event }: { order: OrderResponse; event: EventResponse }) {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { neededDate, pendingOfferCount } = order;

  return (
    <PlanRow
      leading={
        <IconTile
          icon={getCategoryAppearance(order.category).icon}
          tone="neutral"
          size={LEADING_SIZE}
        />
      }
      title={order.title}
      details={joinDetails(
        t('listings.types.order'),
        neededDate && isOutsideEvent(event, neededDate) && formatDate(neededDate),
      )}
      status={
        pendingOfferCount ? (
          <Tag
            icon={TagIcon}
            tone="accent"
            label={t('orders.offerCount', { count: pendingOfferCount })}
          />
        ) : (
          <Tag icon={CircleDashed} label={t(`orders.status.${order.status}`)} />
        )
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

export function PlannedBookingRow({
  booking,
  event,
}: {
  booking: BookingResponse;
  event: EventResponse;
}) {
  const { formatDateRange, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const { equipment, startDate, endDate } = booking;

  return (
    <PlanRow
      leading={
        <ListingThumbnail
          url={equipment.coverUrl}
          category={equipment.category}
          size={LEADING_SIZE}
        />
      }
      title={`${booking.equipmentName} ×\u00A0${booking.quantity}`}
      details={joinDetails(
        formatPrice(booking.total),
        isOutsideEvent(event, startDate, endDate) && formatDateRange(startDate, endDate),
      )}
      status={<BookingStatusTag stage={getBookingStage(booking)} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
