import { useNavigation } from '@react-navigation/native';

import type { BookingResponse } from '../../../api/generated';
import { getBookingStage } from '../../../components/bookings/bookingStage';
import { BookingStatusTag } from '../../../components/bookings/BookingStatusTag';
import { TextButton } from '../../../components/controls/TextButton';
import { ActivityCard } from '../../../components/listings/ActivityCard';
import { usePendingReviewAction } from '../../../components/reviews/pendingReviews';
import { useUserName } from '../../../components/users/useUserName';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { hasOwnerActions, OwnerActions } from './OwnerActions';
import { ShortageBanner } from './ShortageBanner';

export function BookingCard({ booking }: { booking: BookingResponse }) {
  const { formatDateRange, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const isOwner = useAccount().id === booking.ownerId;
  const reviewAction = usePendingReviewAction({
    engagementType: 'booking',
    engagementId: booking.id,
  });

  // The key keeps a recycled row from inheriting another booking's running action.
  const ownerActions = isOwner && hasOwnerActions(booking) && (
    <OwnerActions key={booking.id} booking={booking} isCompact />
  );
  return (
    <ActivityCard
      listing={{
        ...booking.equipment,
        title: `${booking.equipmentName} ×\u00A0${booking.quantity}`,
      }}
      isTitleTruncated={false}
      subtitle={joinDetails(
        formatDateRange(booking.startDate, booking.endDate),
        getUserName(isOwner ? booking.renter : booking.owner),
      )}
      status={<BookingStatusTag stage={getBookingStage(booking)} />}
      notice={booking.shortage && <ShortageBanner shortage={booking.shortage} />}
      price={formatPrice(booking.total)}
      actions={reviewAction ? <TextButton {...reviewAction} /> : ownerActions}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
