import Bell from 'lucide-react-native/icons/bell';

import type { EventPlanResponse } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { Section } from '../layout/Section';
import { CardList } from '../primitives/Card';
import { IconLabel } from '../primitives/IconLabel';
import { Text } from '../primitives/Text';
import { PlannedBookingRow, PlannedOrderRow } from './PlanRows';

function selectAffectedItems({ event, applications, orders, bookings }: EventPlanResponse) {
  return {
    applicantCount: applications.length + (event.pendingApplicationCount ?? 0),
    orders: orders.filter(({ order }) => order.status === 'open' || order.status === 'in_progress'),
    bookings: bookings.filter(({ status }) => status === 'requested' || status === 'approved'),
  };
}

export function hasAffectedItems(plan: EventPlanResponse): boolean {
  const { applicantCount, orders, bookings } = selectAffectedItems(plan);
  return applicantCount + orders.length + bookings.length > 0;
}

/** Shows who and what is affected if the event of `plan` is moved, cancelled or deleted. */
export function AffectedItems({ plan }: { plan: EventPlanResponse }) {
  const { t } = useTranslation();
  const { applicantCount, orders, bookings } = selectAffectedItems(plan);

  return (
    <>
      {orders.length + bookings.length > 0 && (
        <Section title={t('events.affected.title')} variant="label">
          <CardList>
            {orders.map((item) => (
              <PlannedOrderRow key={item.order.id} {...item} event={plan.event} />
            ))}
            {bookings.map((booking) => (
              <PlannedBookingRow key={booking.id} booking={booking} event={plan.event} />
            ))}
          </CardList>
          <Text variant="small" color="textSecondary">
            {t('events.affected.message')}
          </Text>
        </Section>
      )}
      {applicantCount > 0 && (
        <IconLabel
          icon={Bell}
          label={t('events.affected.applicantCount', { count: applicantCount })}
        />
      )}
    </>
  );
}
