"""Availability of equipment. Every answer derives from `_select_reserved_quantities`.

Approved bookings and downtimes reserve units. A caller that writes based on an answer must
already hold the lock of the equipment.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Select,
    SQLColumnExpression,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session, aliased

from sprava.core.clock import get_current_date
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.models.booking import Booking, BookingStatus
from sprava.models.downtime import Downtime
from sprava.models.equipment import Equipment
from sprava.models.reservation import DayAvailability, Reservation, count_days
from sprava.services.dates import reject_past_date

MAX_RESERVATION_DAYS = 365
MAX_CALENDAR_DAYS = 731

DateOperand = date | SQLColumnExpression[date]
IdOperand = UUID | SQLColumnExpression[UUID]

# An alias, because `load_shortages` correlates the calculation with `bookings` itself.
_ApprovedBooking = aliased(Booking, name="approved_bookings")


@dataclass(frozen=True)
class Availability:
    quantity: int
    days: list[DayAvailability]


def get_availability(
    session: Session, equipment: Equipment, *, start_date: date, end_date: date
) -> Availability:
    validate_date_range(start_date, end_date, max_day_count=MAX_CALENDAR_DAYS)
    reserved_quantities = _fetch_reserved_quantities(session, equipment, start_date, end_date)

    days = []
    reserved_quantity = 0
    for day_offset in range(count_days(start_date, end_date)):
        day = start_date + timedelta(days=day_offset)
        reserved_quantity = reserved_quantities.get(day, reserved_quantity)
        # A past day can have more reservations than the current quantity.
        days.append(DayAvailability(day, max(0, equipment.quantity - reserved_quantity)))
    return Availability(equipment.quantity, days)


def validate_reservation_dates(reservation: Reservation) -> None:
    reject_past_date(reservation.start_date, field="startDate")
    validate_date_range(
        reservation.start_date, reservation.end_date, max_day_count=MAX_RESERVATION_DAYS
    )


def require_available_units(
    session: Session, equipment: Equipment, reservation: Reservation
) -> None:
    """Raise EQUIPMENT_UNAVAILABLE unless `reservation`, which reserves nothing yet, fits."""
    statement = _select_first_shortage(
        equipment.id,
        reservation.start_date,
        reservation.end_date,
        max_reserved_quantity=equipment.quantity - reservation.quantity,
    )
    if shortage := session.execute(statement).first():
        available_quantity = equipment.quantity - shortage.reserved_quantity
        message_key = "rental.units_left" if available_quantity else "rental.no_units_left"
        raise ApiError(
            ErrorCode.EQUIPMENT_UNAVAILABLE,
            message_key,
            date=shortage.day,
            count=available_quantity,
        )


def require_sufficient_quantity(session: Session, equipment: Equipment) -> None:
    """Raise QUANTITY_BELOW_RESERVED if `equipment.quantity` is below the peak from today on."""
    reserved_quantities = _fetch_reserved_quantities(
        session, equipment, get_current_date(), date.max
    )
    for day, reserved_quantity in reserved_quantities.items():
        if reserved_quantity > equipment.quantity:
            raise ApiError(
                ErrorCode.QUANTITY_BELOW_RESERVED,
                "rental.quantity_below_reserved",
                date=day,
                count=reserved_quantity,
                minimum=max(reserved_quantities.values()),
            )


def build_available_equipment_filter(
    start_date: DateOperand, end_date: DateOperand
) -> ColumnElement[bool]:
    """Match the equipment that has a free unit on every day from `start_date` to `end_date`."""
    return ~_select_first_shortage(
        Equipment.id, start_date, end_date, max_reserved_quantity=Equipment.quantity - 1
    ).exists()


def load_shortages(session: Session, requests: Sequence[Booking]) -> None:
    """Set `Booking.shortage` on all `requests` with one statement."""
    shortage = _select_first_shortage(
        Booking.equipment_id,
        Booking.start_date,
        Booking.end_date,
        max_reserved_quantity=Equipment.quantity - Booking.quantity,
    ).lateral()
    rows = session.execute(
        select(Booking.id, shortage.c.day, Equipment.quantity - shortage.c.reserved_quantity)
        .join(Booking.equipment)
        .join(shortage, true())
        .where(Booking.id.in_([request.id for request in requests]))
    )
    shortages = {booking_id: DayAvailability(day, quantity) for booking_id, day, quantity in rows}
    for request in requests:
        request.shortage = shortages.get(request.id)


def validate_date_range(start_date: date, end_date: date, *, max_day_count: int) -> None:
    if end_date < start_date:
        raise InvalidFieldError("endDate", "rental.end_before_start")
    if count_days(start_date, end_date) > max_day_count:
        raise InvalidFieldError("endDate", "rental.range_too_long", count=max_day_count)


def _fetch_reserved_quantities(
    session: Session, equipment: Equipment, start_date: date, end_date: date
) -> dict[date, int]:
    statement = _select_reserved_quantities(equipment.id, start_date, end_date).order_by("day")
    return dict(session.execute(statement).all())


def _select_first_shortage(
    equipment_id: IdOperand,
    start_date: DateOperand,
    end_date: DateOperand,
    *,
    max_reserved_quantity: int | SQLColumnExpression[int],
) -> Select[date, int]:
    """Select the first `day` whose `reserved_quantity` exceeds `max_reserved_quantity`."""
    quantities = _select_reserved_quantities(equipment_id, start_date, end_date).subquery()
    return (
        select(quantities.c.day, quantities.c.reserved_quantity)
        .where(quantities.c.reserved_quantity > max_reserved_quantity)
        .order_by(quantities.c.day)
        .limit(1)
        .correlate_except(quantities)
    )


def _select_reserved_quantities(
    equipment_id: IdOperand, start_date: DateOperand, end_date: DateOperand
) -> Select[date, int]:
    """Select `day` and `reserved_quantity` for `start_date` and each day on which it changes.

    Each reservation that overlaps the range adds its quantity on its first day and subtracts it
    on the day after its last, so the running sum is the reserved quantity. Rows after `end_date`
    only decrease, so they affect neither the peak nor the first shortage.
    """
    first_day = cast(start_date, Date)
    change_statements = [
        select(first_day.label("day"), literal(0).label("delta")).correlate_except(None)
    ]
    for model, reserves_units in (
        (_ApprovedBooking, _ApprovedBooking.status == BookingStatus.APPROVED),
        (Downtime, true()),
    ):
        reservations = (
            select()
            .where(model.equipment_id == equipment_id, reserves_units)
            .where(model.start_date <= end_date, model.end_date >= start_date)
            .correlate_except(model)
        )
        change_statements += [
            reservations.with_only_columns(
                func.greatest(model.start_date, first_day), model.quantity
            ),
            reservations.with_only_columns(model.end_date + 1, -model.quantity),
        ]

    changes = union_all(*change_statements).subquery()
    running_sum = func.sum(func.sum(changes.c.delta)).over(order_by=changes.c.day)
    return select(changes.c.day, cast(running_sum, Integer).label("reserved_quantity")).group_by(
        changes.c.day
    )
