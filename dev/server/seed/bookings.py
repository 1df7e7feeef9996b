from dev.server.seed.context import SeedContext
from dev.server.seed.records import Record
from dev.server.seed.reviews import ReviewRecord, seed_review
from sprava.models.booking import Booking, BookingStatus
from sprava.models.equipment import Equipment
from sprava.services.booking_deadlines import (
    list_newly_overdue_bookings,
    notify_about_overdue_booking,
)
from sprava.services.bookings import (
    approve_booking,
    cancel_booking,
    create_booking,
    decline_booking,
    return_booking,
)

DECISION_DELAY_DAYS = 0.2
CANCELLATION_DELAY_DAYS = 2


class BookingRecord(Record):
    equipment: str
    renter: str
    created_day: float
    start_day: int
    end_day: int
    quantity: int = 1
    event: str | None = None
    status: BookingStatus = BookingStatus.REQUESTED
    cancel_reason: str | None = None
    renter_review: ReviewRecord | None = None
    owner_review: ReviewRecord | None = None


def seed_bookings(context: SeedContext) -> None:
    records = BookingRecord.load_file("bookings.toml").values()
    bookings = [_request_booking(context, record) for record in records]
    for booking, record in zip(bookings, records, strict=True):
        _decide_booking(context, booking, record)
        _end_booking(context, booking, record)
    for booking in list_newly_overdue_bookings(context.session):
        notify_about_overdue_booking(context.session, booking)


def _request_booking(context: SeedContext, record: BookingRecord) -> Booking:
    equipment = context.session.get_one(Equipment, context.listings[record.equipment].id)
    day_count = record.end_day - record.start_day + 1
    values = {
        "start_date": context.get_date(record.start_day),
        "end_date": context.get_date(record.end_day),
        "quantity": record.quantity,
        "event_id": context.get_optional_listing_id(record.event),
    }
    with context.set_clock(record.created_day):
        return create_booking(
            context.session,
            equipment_id=equipment.id,
            renter=context.users[record.renter],
            values=values,
            expected_total=equipment.daily_price * record.quantity * day_count,
        )


def _decide_booking(context: SeedContext, booking: Booking, record: BookingRecord) -> None:
    with context.set_clock(record.created_day + DECISION_DELAY_DAYS):
        if record.status is BookingStatus.DECLINED:
            decline_booking(context.session, booking_id=booking.id, owner=booking.owner)
        elif record.status is not BookingStatus.REQUESTED:
            approve_booking(context.session, booking_id=booking.id, owner=booking.owner)


def _end_booking(context: SeedContext, booking: Booking, record: BookingRecord) -> None:
    session = context.session
    match record.status:
        case BookingStatus.CANCELLED:
            with context.set_clock(record.created_day + CANCELLATION_DELAY_DAYS):
                cancel_booking(
                    session,
                    booking_id=booking.id,
                    party=booking.renter,
                    reason=record.cancel_reason,
                )
        case BookingStatus.RETURNED:
            with context.set_clock(record.end_day):
                return_booking(session, booking_id=booking.id, owner=booking.owner)
                seed_review(session, booking, booking.renter, record.renter_review)
                seed_review(session, booking, booking.owner, record.owner_review)
