"""What happens to a booking when its start date or end date passes."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_date, get_current_time
from sprava.models.booking import Booking, BookingStatus
from sprava.models.notification import NotificationKind
from sprava.services.bookings import lock_booking, notify_about_booking


def list_expired_requests(session: Session) -> Sequence[Booking]:
    statement = select(Booking).where(
        Booking.status == BookingStatus.REQUESTED, Booking.start_date < get_current_date()
    )
    return session.scalars(statement).all()


def decline_expired_request(session: Session, booking: Booking) -> None:
    """Decline `booking`, unless it was answered or cancelled since it was listed."""
    lock_booking(session, booking)
    if booking.status is BookingStatus.REQUESTED:
        booking.status = BookingStatus.DECLINED
        booking.is_expired = True
        notify_about_booking(session, booking.renter, NotificationKind.BOOKING_EXPIRED, booking)


def list_newly_overdue_bookings(session: Session) -> Sequence[Booking]:
    statement = select(Booking).where(
        Booking.status == BookingStatus.APPROVED,
        Booking.end_date < get_current_date(),
        Booking.overdue_notified_at.is_(None),
    )
    return session.scalars(statement).all()


def notify_about_overdue_booking(session: Session, booking: Booking) -> None:
    """Notify both parties once, unless `booking` ended since it was listed."""
    lock_booking(session, booking)
    if booking.is_overdue and booking.overdue_notified_at is None:
        booking.overdue_notified_at = get_current_time()
        for party in (booking.owner, booking.renter):
            notify_about_booking(session, party, NotificationKind.BOOKING_OVERDUE, booking)
