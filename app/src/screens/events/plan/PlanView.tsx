import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Speaker from 'lucide-react-native/icons/speaker';
import Users from 'lucide-react-native/icons/users';

import type { EventPlanResponse, EventResponse } from '../../../api/generated';
import { removePastDays } from '../../../components/calendar/dateRange';
import { TextButton } from '../../../components/controls/TextButton';
import { getEventState, getKyivEventDates } from '../../../components/events/eventSchedule';
import {
  PlannedApplicantRow,
  PlannedBookingRow,
  PlannedOrderRow,
} from '../../../components/events/PlanRows';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Section } from '../../../components/layout/Section';
import { CardList } from '../../../components/primitives/Card';
import { IconTile } from '../../../components/primitives/IconTile';
import { ListRow } from '../../../components/primitives/ListRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { PlanSummaryCard } from './PlanSummaryCard';

interface PlanSectionProps {
  plan: EventPlanResponse;
  isScheduled: boolean;
}

export function PlanView({ plan }: { plan: EventPlanResponse }) {
  const { t } = useTranslation();
  const isScheduled = getEventState(plan.event) === 'scheduled';
  const hasPeople = plan.applications.length + plan.orders.length > 0;
  const hasEquipment = plan.bookings.length > 0;

  if (!isScheduled && !hasPeople && !hasEquipment) {
    return (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title={t('events.plan.empty.title')}
        message={t('events.plan.empty.message')}
      />
    );
  }
  return (
    <>
      {plan.totalCount > 0 && <PlanSummaryCard plan={plan} />}
      {plan.totalCount === 0 && isScheduled && (
        <Banner icon={Lock} message={t('events.plan.intro')} />
      )}
      {(isScheduled || hasPeople) && <PeopleSection plan={plan} isScheduled={isScheduled} />}
      {(isScheduled || hasEquipment) && <EquipmentSection plan={plan} isScheduled={isScheduled} />}
    </>
  );
}

/** Orders and bookings cannot start in the past, although a running `event` did. */
function getRemainingDates(event: EventResponse) {
  return removePastDays(getKyivEventDates(event));
}

function PeopleSection({ plan: { event, orders, applications }, isScheduled }: PlanSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openOrderEditor() {
    navigation.navigate('NewOrder', {
      eventId: event.id,
      city: event.city,
      neededDate: getRemainingDates(event)?.startDate,
    });
  }

  return (
    <Section
      title={t('events.plan.people')}
      variant="label"
      action={
        isScheduled && (
          <TextButton label={t('orders.post')} requiresConnection onPress={openOrderEditor} />
        )
      }
    >
      <CardList>
        {orders.map((item) => (
          <PlannedOrderRow key={item.order.id} {...item} event={event} />
        ))}
        {applications.map((application) => (
          <PlannedApplicantRow key={application.id} application={application} />
        ))}
        {orders.length + applications.length === 0 && (
          <ListRow
            leading={<IconTile icon={Users} />}
            title={t('events.plan.noPeople.title')}
            subtitle={t('events.plan.noPeople.message')}
          />
        )}
      </CardList>
    </Section>
  );
}

function EquipmentSection({ plan: { event, bookings }, isScheduled }: PlanSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEquipmentSearch() {
    const filters = {
      eventId: event.id,
      eventTitle: event.title,
      city: event.city,
      ...getRemainingDates(event),
    };
    navigation.navigate('Home', {
      screen: 'Discover',
      params: { listingType: 'equipment', ...filters },
    });
  }

  return (
    <Section
      title={t('events.plan.equipment')}
      variant="label"
      action={
        isScheduled && (
          <TextButton label={t('events.plan.findEquipment')} onPress={openEquipmentSearch} />
        )
      }
    >
      <CardList>
        {bookings.map((booking) => (
          <PlannedBookingRow key={booking.id} booking={booking} event={event} />
        ))}
        {bookings.length === 0 && (
          <ListRow
            leading={<IconTile icon={Speaker} tone="info" />}
            title={t('events.plan.noEquipment.title')}
            subtitle={t('events.plan.noEquipment.message')}
          />
        )}
      </CardList>
    </Section>
  );
}
