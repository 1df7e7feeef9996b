"""Reading bookings. Their transitions are in `bookings`."""

from collections.abc import Sequence
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, or_, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_date
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.booking import ONGOING_BOOKING_STATUSES, Booking, BookingStatus
from sprava.models.user import User
from sprava.services.availability import load_shortages
from sprava.services.entities import fetch_entity


class BookingDirection(StrEnum):
    INCOMING = "incoming"
    OUTGOING = "outgoing"


_PARTY_COLUMNS = {
    BookingDirection.INCOMING: Booking.owner_id,
    BookingDirection.OUTGOING: Booking.renter_id,
}


def select_own_bookings(party: User) -> Select[Booking]:
    return select(Booking).where(or_(Booking.owner_id == party.id, Booking.renter_id == party.id))


def build_awaiting_answer_filter(owner: User) -> ColumnElement[bool]:
    """Match the requests that `owner` can still approve."""
    return and_(
        Booking.owner_id == owner.id,
        Booking.status == BookingStatus.REQUESTED,
        Booking.start_date >= get_current_date(),
    )


def build_awaiting_return_filter(owner: User) -> ColumnElement[bool]:
    """Match the bookings that are due back to `owner` today or overdue."""
    return and_(
        Booking.owner_id == owner.id,
        Booking.status == BookingStatus.APPROVED,
        Booking.end_date <= get_current_date(),
    )


def get_booking(session: Session, *, booking_id: UUID, party: User) -> Booking:
    booking = fetch_entity(session, select_own_bookings(party).where(Booking.id == booking_id))
    _load_incoming_shortages(session, [booking], party)
    return booking


def list_own_bookings(
    session: Session, *, party: User, direction: BookingDirection | None, page_request: PageRequest
) -> Page[Booking]:
    """List ongoing bookings by urgency and then soonest first, and ended ones latest first."""
    if direction:
        statement = select(Booking).where(_PARTY_COLUMNS[direction] == party.id)
    else:
        statement = select_own_bookings(party)

    is_ongoing = Booking.status.in_(ONGOING_BOOKING_STATUSES)
    urgency_rank = case(
        (build_awaiting_answer_filter(party), 0),
        (build_awaiting_return_filter(party), 1),
        (is_ongoing, 2),
        else_=3,
    )
    start_ordinal = Booking.start_date - date.min
    date_rank = case((is_ongoing, start_ordinal), else_=-start_ordinal)
    sort_keys = (urgency_rank, date_rank, Booking.created_at, Booking.id)

    page = fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=False)
    _load_incoming_shortages(session, page.items, party)
    return page


def _load_incoming_shortages(session: Session, bookings: Sequence[Booking], party: User) -> None:
    requests = [
        booking
        for booking in bookings
        if booking.owner_id == party.id and booking.status is BookingStatus.REQUESTED
    ]
    if requests:
        load_shortages(session, requests)
