import CircleX from 'lucide-react-native/icons/circle-x';

import { useCancelBookingMutation } from '../../../api/bookings';
import type { BookingResponse } from '../../../api/generated';
import { useCalendarMenuItem } from '../../../components/agenda/useCalendarMenuItem';
import { getBookingStage, isRentalInProgress } from '../../../components/bookings/bookingStage';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuButton, type MenuItem } from '../../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

export function BookingMenu({ booking }: { booking: BookingResponse }) {
  const calendarItem = useCalendarMenuItem('booking', booking.id);
  const cancelItem = useCancelMenuItem(booking);

  return <MenuButton items={[booking.status === 'approved' && calendarItem, cancelItem]} />;
}

function useCancelMenuItem(booking: BookingResponse): MenuItem | false {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [cancelBooking] = useCancelBookingMutation();
  const isOwner = useAccount().id === booking.ownerId;
  const stage = getBookingStage(booking);
  const itemProps = { icon: CircleX, isDestructive: true, requiresConnection: true };

  function sendCancellation(reason?: string) {
    return cancelBooking({ bookingId: booking.id, bookingCancelRequest: { reason } }).unwrap();
  }

  function confirmRequestCancellation() {
    openSheet(
      <ConfirmSheet
        icon={CircleX}
        isDestructive
        title={t('bookings.cancelRequest.title')}
        message={t('bookings.cancelRequest.message')}
        confirmLabel={t('bookings.cancelRequest.action')}
        dismissLabel={t('common.back')}
        onConfirm={() => sendCancellation()}
      />,
    );
  }

  function askForReason() {
    openSheet(
      <ReasonSheet
        draftKey={`cancelBooking:${booking.id}`}
        icon={CircleX}
        title={t('bookings.cancel.title')}
        message={t('bookings.cancel.message')}
        confirmLabel={t('bookings.cancel.action')}
        onConfirm={sendCancellation}
      />,
    );
  }

  if (stage === 'requested' && !isOwner) {
    return {
      ...itemProps,
      label: t('bookings.cancelRequest.action'),
      onPress: confirmRequestCancellation,
    };
  }
  const canCancel = stage === 'approved' || (isOwner && isRentalInProgress(booking));
  return canCancel && { ...itemProps, label: t('bookings.cancel.action'), onPress: askForReason };
}
