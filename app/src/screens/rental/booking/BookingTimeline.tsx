import type { BookingResponse } from '../../../api/generated';
import { getBookingStage } from '../../../components/bookings/bookingStage';
import { Timeline, type TimelineStep } from '../../../components/primitives/Timeline';
import type { CalendarDate } from '../../../i18n/calendarDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { type TranslationKey, useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

export function BookingTimeline({ booking }: { booking: BookingResponse }) {
  const { t, formatDate } = useTranslation();
  const viewerId = useAccount().id;
  const { startDate, endDate, createdAt, approvedAt, returnedAt, updatedAt } = booking;

  function getRole(userId: string | null) {
    return userId === booking.ownerId ? 'owner' : 'renter';
  }

  function buildStep(
    state: TimelineStep['state'],
    titleKey: TranslationKey,
    date: CalendarDate | number,
    detail?: string | null,
  ): TimelineStep {
    return { state, title: t(titleKey), caption: joinDetails(formatDate(date), detail) };
  }

  function buildStageSteps(): TimelineStep[] {
    switch (getBookingStage(booking)) {
      case 'requested':
        return [
          {
            state: 'current',
            title: t(`bookings.timeline.approval.${getRole(viewerId)}`),
            caption: t('bookings.timeline.approvalHint', { date: formatDate(startDate) }),
          },
        ];
      case 'approved':
        return [
          buildStep('current', 'bookings.timeline.pickUp', startDate),
          buildStep('upcoming', 'bookings.timeline.return', endDate),
        ];
      case 'started':
      case 'due_today':
      case 'overdue':
        return [
          buildStep('completed', 'bookings.timeline.pickUp', startDate),
          buildStep('current', 'bookings.timeline.return', endDate),
        ];
      case 'returned':
        return [buildStep('completed', 'bookings.timeline.returned', returnedAt ?? updatedAt)];
      case 'declined':
        return [buildStep('failed', 'bookings.timeline.declined', updatedAt)];
      case 'expired':
        return [buildStep('failed', 'bookings.timeline.expired', startDate)];
      case 'cancelled':
        return [
          buildStep(
            'failed',
            `bookings.timeline.cancelledBy.${getRole(booking.cancelledById)}`,
            updatedAt,
            booking.cancelReason,
          ),
        ];
    }
  }

  return (
    <Timeline
      steps={[
        buildStep('completed', 'bookings.timeline.requested', createdAt),
        ...(approvedAt ? [buildStep('completed', 'bookings.timeline.approved', approvedAt)] : []),
        ...buildStageSteps(),
      ]}
    />
  );
}
