import pytest
from sqlalchemy import select

from sprava.models.booking import BookingStatus
from sprava.models.equipment import Equipment
from sprava.services.availability import build_available_equipment_filter
from tests.factories.equipment import DowntimeFactory, EquipmentFactory
from tests.support.rental import (
    build_dates,
    create_approved_booking,
    create_request,
    get_available_quantities,
    get_calendar,
)


def test_calendar_holds_only_dates_and_quantities():
    booking = create_approved_booking(10, 10, equipment__quantity=3)

    assert get_calendar(booking.equipment, 10, 11).json == {
        "quantity": 3,
        "days": [
            {"date": "2027-06-10", "availableQuantity": 2},
            {"date": "2027-06-11", "availableQuantity": 3},
        ],
    }


@pytest.mark.parametrize(
    ("booked_days", "expected_quantities"),
    [
        ((5, 9), [1, 1, 1]),
        ((5, 10), [0, 1, 1]),
        ((11, 11), [1, 0, 1]),
        ((10, 12), [0, 0, 0]),
        ((5, 20), [0, 0, 0]),
        ((12, 20), [1, 1, 0]),
        ((13, 20), [1, 1, 1]),
    ],
)
def test_booking_reserves_both_end_dates(booked_days, expected_quantities):
    booking = create_approved_booking(*booked_days)

    assert get_available_quantities(booking.equipment, 10, 12) == expected_quantities


def test_overlapping_bookings_and_downtimes_add_up():
    equipment = EquipmentFactory(quantity=5)
    create_approved_booking(10, 11, equipment=equipment, quantity=2)
    create_approved_booking(10, 11, equipment=equipment, quantity=2)
    DowntimeFactory(equipment=equipment, **build_dates(11, 12))

    assert get_available_quantities(equipment, 9, 13) == [5, 1, 0, 4, 5]


@pytest.mark.parametrize("status", ["requested", "declined", "cancelled", "returned"])
def test_only_approved_booking_reserves_units(status):
    booking = create_request(10, 10, status=BookingStatus(status))

    assert get_available_quantities(booking.equipment, 10, 10) == [1]


def test_calendar_ignores_other_equipment():
    create_approved_booking(10, 10)
    DowntimeFactory(**build_dates(10, 10))

    assert get_available_quantities(EquipmentFactory(), 10, 10) == [1]


@pytest.mark.parametrize(
    ("end_day", "expected_message"),
    [(0, "The last day cannot be before the first."), (732, "Choose at most 731 days.")],
)
def test_calendar_rejects_invalid_range(end_day, expected_message):
    response = get_calendar(EquipmentFactory(), 1, end_day)

    assert response.json["fields"] == {"endDate": expected_message}


def test_filter_matches_equipment_with_free_unit_on_every_day(session):
    partly_booked_equipment = create_approved_booking(10, 12, equipment__quantity=2).equipment
    later_booked_equipment = create_approved_booking(13, 14).equipment
    create_approved_booking(12, 14)
    DowntimeFactory(**build_dates(11, 11))

    statement = select(Equipment).where(build_available_equipment_filter(**build_dates(10, 12)))

    assert set(session.scalars(statement)) == {partly_booked_equipment, later_booked_equipment}


def test_past_day_has_no_negative_availability():
    booking = create_approved_booking(-2, -2, quantity=5, equipment__quantity=1)

    assert get_available_quantities(booking.equipment, -2, -2) == [0]
