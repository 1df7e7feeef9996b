import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { useOwnBookingsInfiniteQuery } from '../../api/bookings';
import type { BookingDirection, BookingResponse } from '../../api/generated';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardListSkeleton } from '../../components/feedback/Skeleton';
import { PagedList } from '../../components/layout/PagedList';
import { useRoleGate } from '../../components/users/useRoleGate';
import { useTranslation } from '../../i18n/useTranslation';
import { BookingCard } from './booking/BookingCard';

const renderBooking = (booking: BookingResponse) => <BookingCard booking={booking} />;

export function IncomingBookingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWithRole = useRoleGate();

  const emptyState = (
    <EmptyState
      icon={Inbox}
      tone="info"
      title={t('bookings.noIncoming.title')}
      message={t('bookings.noIncoming.message')}
    >
      <Button
        label={t('bookings.noIncoming.action')}
        variant="solid"
        isCompact
        requiresConnection
        onPress={() => runWithRole('rental', () => navigation.navigate('NewEquipment'))}
      />
    </EmptyState>
  );
  return <BookingList direction="incoming" emptyState={emptyState} />;
}

export function OutgoingBookingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const emptyState = (
    <EmptyState
      icon={CalendarCheck}
      tone="success"
      title={t('bookings.noOutgoing.title')}
      message={t('bookings.noOutgoing.message')}
    >
      <Button
        label={t('bookings.noOutgoing.action')}
        variant="solid"
        isCompact
        onPress={() =>
          navigation.navigate('Home', { screen: 'Discover', params: { listingType: 'equipment' } })
        }
      />
    </EmptyState>
  );
  return <BookingList direction="outgoing" emptyState={emptyState} />;
}

function BookingList({
  direction,
  emptyState,
}: {
  direction: BookingDirection;
  emptyState: ReactNode;
}) {
  const bookingsQuery = useOwnBookingsInfiniteQuery({ direction });
  return (
    <PagedList
      query={bookingsQuery}
      renderItem={renderBooking}
      skeleton={<CardListSkeleton />}
      emptyState={emptyState}
    />
  );
}
