import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useGetBookingQuery } from '../../../api/bookings';
import type { BookingResponse } from '../../../api/generated';
import { getBookingStage } from '../../../components/bookings/bookingStage';
import { BookingStatusTag } from '../../../components/bookings/BookingStatusTag';
import { useCityName } from '../../../components/cities/cityNames';
import { Button } from '../../../components/controls/Button';
import { getVisibleData, QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListingLinkCard } from '../../../components/listings/ListingLinkCard';
import { CardList } from '../../../components/primitives/Card';
import { IconLabel, IconLabelRow } from '../../../components/primitives/IconLabel';
import { Text } from '../../../components/primitives/Text';
import { EngagementReviews } from '../../../components/reviews/EngagementReviews';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { BookingMenu } from './BookingMenu';
import { BookingTimeline } from './BookingTimeline';
import { hasOwnerActions, OwnerActions } from './OwnerActions';
import { PriceBreakdown } from './PriceBreakdown';
import { ShortageBanner } from './ShortageBanner';

export function BookingDetailScreen({ route }: RootScreenProps<'BookingDetail'>) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const bookingQuery = useListItemFallback(useGetBookingQuery({ bookingId }), bookingId);
  const visibleBooking = getVisibleData(bookingQuery);

  return (
    <Screen
      title={t('bookings.title')}
      headerActions={visibleBooking && <BookingMenu booking={visibleBooking} />}
    >
      <QueryState query={bookingQuery} skeleton={<DetailSkeleton />}>
        {(booking) => <BookingDetails booking={booking} onRefresh={bookingQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}

interface BookingDetailsProps {
  booking: BookingResponse;
  onRefresh: () => unknown;
}

function BookingDetails({ booking, onRefresh }: BookingDetailsProps) {
  const { t, formatDateRange } = useTranslation();
  const getCityName = useCityName();
  const isOwner = useAccount().id === booking.ownerId;
  const otherParty = isOwner ? booking.renter : booking.owner;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <BookingStatusTag stage={getBookingStage(booking)} />
        <Text role="heading" variant="title">
          {booking.equipmentName}
        </Text>
        <IconLabelRow>
          <IconLabel icon={Calendar} label={formatDateRange(booking.startDate, booking.endDate)} />
          <IconLabel icon={Layers} label={t('bookings.unitCount', { count: booking.quantity })} />
          <IconLabel icon={MapPin} label={getCityName(booking.equipment.city)} />
        </IconLabelRow>
        {booking.shortage && <ShortageBanner shortage={booking.shortage} />}
        <CardList>
          <UserRow
            user={otherParty}
            action={<MessageButton participantId={otherParty.id} context={booking.equipment} />}
          />
        </CardList>
        {booking.status === 'returned' && (
          <EngagementReviews engagementType="booking" engagementId={booking.id} />
        )}
        <BookingTimeline booking={booking} />
        <PriceBreakdown terms={booking} />
        <ListingLinkCard listing={booking.equipment} />
        <Text variant="caption" color="textMuted" align="center">
          {t('common.noPayment')}
        </Text>
      </ScrollContent>
      {isOwner && hasOwnerActions(booking) && (
        <ActionBar>
          <OwnerActions booking={booking} />
        </ActionBar>
      )}
      {booking.eventId !== null && <EventPlanActionBar eventId={booking.eventId} />}
    </>
  );
}

/** "Find equipment" closes the plan to open Discover, so Back does not return to the plan. */
function EventPlanActionBar({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionBar>
      <Button
        label={t('events.plan.open')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('EventPlan', { eventId, segment: 'plan' }, { pop: true })
        }
      />
    </ActionBar>
  );
}
