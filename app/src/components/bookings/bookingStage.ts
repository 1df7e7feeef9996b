import type { BookingResponse, BookingStatus } from '../../api/generated';
import { getKyivDate } from '../../i18n/calendarDates';

/** A booking's status, refined by today's date. */
export type BookingStage = BookingStatus | 'expired' | 'started' | 'due_today' | 'overdue';

/** Derived from the dates rather than from `isOverdue`, so that a cached booking is right too. */
export function getBookingStage({
  status,
  isExpired,
  startDate,
  endDate,
}: BookingResponse): BookingStage {
  const today = getKyivDate();
  if (isExpired || (status === 'requested' && startDate < today)) return 'expired';
  if (status !== 'approved' || today < startDate) return status;
  if (today < endDate) return 'started';
  return today === endDate ? 'due_today' : 'overdue';
}

export function isRentalInProgress({ status, startDate }: BookingResponse): boolean {
  return status === 'approved' && startDate <= getKyivDate();
}
