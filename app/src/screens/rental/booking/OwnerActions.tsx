import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import {
  useApproveBookingMutation,
  useDeclineBookingMutation,
  useReturnBookingMutation,
} from '../../../api/bookings';
import type { BookingResponse } from '../../../api/generated';
import { getBookingStage, isRentalInProgress } from '../../../components/bookings/bookingStage';
import { Button } from '../../../components/controls/Button';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';

interface OwnerActionsProps {
  booking: BookingResponse;
  /** Sizes the buttons for a card instead of the action bar. */
  isCompact?: boolean;
}

export function hasOwnerActions(booking: BookingResponse): boolean {
  return getBookingStage(booking) === 'requested' || isRentalInProgress(booking);
}

/** The buttons of a booking for which `hasOwnerActions` holds. */
export function OwnerActions(props: OwnerActionsProps) {
  return props.booking.status === 'requested' ? (
    <DecisionButtons {...props} />
  ) : (
    <ReturnButton {...props} />
  );
}

function DecisionButtons({ booking, isCompact }: OwnerActionsProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [approveBooking] = useApproveBookingMutation();
  const [declineBooking] = useDeclineBookingMutation();

  async function approveRequest() {
    await approveBooking({ bookingId: booking.id }).unwrap();
    showToast('success', t('bookings.timeline.approved'));
  }

  async function declineRequest() {
    await declineBooking({ bookingId: booking.id }).unwrap();
    showToast('success', t('bookings.decline.done'));
  }

  function confirmDeclining() {
    openSheet(
      <ConfirmSheet
        icon={X}
        isDestructive
        title={t('bookings.decline.title')}
        message={t('bookings.decline.message', { name: booking.renter.displayName })}
        confirmLabel={t('common.decline')}
        onConfirm={declineRequest}
      />,
    );
  }

  const buttonProps = { isCompact, requiresConnection: true };
  return (
    <>
      <Button
        {...buttonProps}
        label={t('common.decline')}
        variant="secondary"
        onPress={confirmDeclining}
      />
      {!booking.shortage && (
        <Button
          {...buttonProps}
          label={t('bookings.approve.action')}
          variant={isCompact ? 'solid' : 'primary'}
          onPress={approveRequest}
        />
      )}
    </>
  );
}

function ReturnButton({ booking, isCompact }: OwnerActionsProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [returnBooking] = useReturnBookingMutation();

  async function markReturned() {
    await returnBooking({ bookingId: booking.id }).unwrap();
    showToast('success', t('bookings.timeline.returned'));
  }

  function confirmReturn() {
    openSheet(
      <ConfirmSheet
        icon={Undo}
        title={t('bookings.return.title')}
        message={t('bookings.return.message')}
        confirmLabel={t('bookings.return.action')}
        onConfirm={markReturned}
      />,
    );
  }

  return (
    <Button
      label={t('bookings.return.action')}
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      requiresConnection
      onPress={confirmReturn}
    />
  );
}
