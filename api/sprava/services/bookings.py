"""Booking transitions. Every one holds the lock of the booking's equipment."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_date, get_current_time
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.models.booking import ONGOING_BOOKING_STATUSES, Booking, BookingStatus
from sprava.models.equipment import Equipment
from sprava.models.notification import NotificationKind
from sprava.models.user import User
from sprava.services.availability import require_available_units, validate_reservation_dates
from sprava.services.booking_queries import select_own_bookings
from sprava.services.entities import FieldValues, fetch_entity, lock_entity
from sprava.services.listings import lock_listing, require_own_event
from sprava.services.notifications import notify_user
from sprava.services.visibility import is_blocked_pair


def create_booking(
    session: Session,
    *,
    equipment_id: UUID,
    renter: User,
    values: FieldValues,
    expected_total: Decimal,
) -> Booking:
    equipment = lock_listing(session, Equipment, listing_id=equipment_id, viewer=renter)
    if equipment.owner_id == renter.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "rental.own_equipment")
    if not equipment.active:
        raise ApiError(ErrorCode.INVALID_STATUS, "rental.equipment_paused")

    booking = Booking(
        equipment=equipment,
        owner=equipment.owner,
        renter=renter,
        equipment_name=equipment.name,
        daily_price=equipment.daily_price,
        deposit=equipment.deposit,
        **values,
    )
    validate_reservation_dates(booking)
    require_own_event(session, event_id=booking.event_id, owner=renter)
    require_available_units(session, equipment, booking)
    booking.total = booking.daily_price * booking.quantity * booking.day_count
    if booking.total != expected_total:
        raise ApiError(ErrorCode.PRICE_CHANGED, "rental.total_changed", total=booking.total)

    session.add(booking)
    session.flush()
    notify_about_booking(session, booking.owner, NotificationKind.BOOKING_REQUESTED, booking)
    return booking


def approve_booking(session: Session, *, booking_id: UUID, owner: User) -> Booking:
    booking = _lock_incoming_booking(session, booking_id=booking_id, owner=owner)
    _require_status(booking, BookingStatus.REQUESTED)
    if booking.start_date < get_current_date():
        raise ApiError(ErrorCode.INVALID_STATUS, "rental.request_expired")
    if not booking.renter.is_active or is_blocked_pair(session, owner, booking.renter):
        raise ApiError(ErrorCode.RECIPIENT_UNAVAILABLE, "rental.renter_unavailable")
    require_available_units(session, booking.equipment, booking)

    booking.status = BookingStatus.APPROVED
    booking.approved_at = get_current_time()
    notify_about_booking(session, booking.renter, NotificationKind.BOOKING_APPROVED, booking)
    return booking


def decline_booking(session: Session, *, booking_id: UUID, owner: User) -> Booking:
    booking = _lock_incoming_booking(session, booking_id=booking_id, owner=owner)
    _require_status(booking, BookingStatus.REQUESTED)
    mark_booking_declined(session, booking)
    return booking


def cancel_booking(
    session: Session, *, booking_id: UUID, party: User, reason: str | None
) -> Booking:
    """Cancel a request as its renter, or an approved booking as either party with a `reason`."""
    booking = _lock_own_booking(session, booking_id=booking_id, party=party)
    _require_status(booking, *ONGOING_BOOKING_STATUSES)
    is_owner = party.id == booking.owner_id
    if booking.status is BookingStatus.REQUESTED and is_owner:
        raise ApiError(ErrorCode.INVALID_STATUS, "rental.decline_request_instead")
    if booking.status is BookingStatus.APPROVED:
        if booking.has_started and not is_owner:
            raise ApiError(ErrorCode.INVALID_STATUS, "rental.already_started")
        if reason is None:
            raise InvalidFieldError("reason", "rental.reason_required")

    mark_booking_cancelled(session, booking, party=party, reason=reason)
    return booking


def return_booking(session: Session, *, booking_id: UUID, owner: User) -> Booking:
    booking = _lock_incoming_booking(session, booking_id=booking_id, owner=owner)
    _require_status(booking, BookingStatus.APPROVED)
    if not booking.has_started:
        raise ApiError(ErrorCode.INVALID_STATUS, "rental.not_started")

    booking.status = BookingStatus.RETURNED
    booking.returned_at = get_current_time()
    session.execute(
        update(User)
        .where(User.id == owner.id)
        .values(completed_rental_count=User.completed_rental_count + 1)
    )
    notify_about_booking(session, booking.renter, NotificationKind.BOOKING_RETURNED, booking)
    return booking


def mark_booking_declined(session: Session, booking: Booking) -> None:
    """Decline the requested `booking` of locked equipment without checking permissions."""
    booking.status = BookingStatus.DECLINED
    notify_about_booking(session, booking.renter, NotificationKind.BOOKING_DECLINED, booking)


def mark_booking_cancelled(
    session: Session, booking: Booking, *, party: User, reason: str | None
) -> None:
    """Cancel the ongoing `booking` of locked equipment as `party` without checking permissions."""
    booking.status = BookingStatus.CANCELLED
    booking.cancel_reason = reason
    booking.cancelled_by_id = party.id
    recipient = booking.get_other_party(party)
    notify_about_booking(session, recipient, NotificationKind.BOOKING_CANCELLED, booking)


def decline_requested_bookings(session: Session, equipment: Equipment) -> None:
    statement = select(Booking).where(
        Booking.equipment_id == equipment.id, Booking.status == BookingStatus.REQUESTED
    )
    for booking in session.scalars(statement).all():
        mark_booking_declined(session, booking)


def lock_booking(session: Session, booking: Booking) -> None:
    """Lock the equipment of `booking` until the transaction ends, and reload both."""
    lock_entity(session, booking.equipment)
    session.refresh(booking)


def notify_about_booking(
    session: Session, recipient: User, kind: NotificationKind, booking: Booking
) -> None:
    notify_user(
        session,
        recipient,
        kind,
        link_path=booking.link_path,
        listing=booking.equipment,
        amount=booking.total,
    )


def _lock_own_booking(session: Session, *, booking_id: UUID, party: User) -> Booking:
    booking = fetch_entity(session, select_own_bookings(party).where(Booking.id == booking_id))
    lock_booking(session, booking)
    return booking


def _lock_incoming_booking(session: Session, *, booking_id: UUID, owner: User) -> Booking:
    booking = _lock_own_booking(session, booking_id=booking_id, party=owner)
    if booking.owner_id != owner.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    return booking


def _require_status(booking: Booking, *allowed_statuses: BookingStatus) -> None:
    if booking.status not in allowed_statuses:
        raise ApiError(ErrorCode.INVALID_STATUS, f"rental.booking_{booking.status}")
