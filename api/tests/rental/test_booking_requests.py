from datetime import UTC, datetime
from decimal import Decimal

import pytest

from sprava.models.notification import NotificationKind
from tests.factories.equipment import DowntimeFactory, EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.queries import get_notification_kinds
from tests.support.rental import (
    build_dates,
    build_json_dates,
    create_approved_booking,
    post_booking,
)


def test_total_is_price_times_quantity_times_days_without_deposit():
    equipment = EquipmentFactory(daily_price=Decimal(100), deposit=Decimal(500), quantity=2)

    response = post_booking(equipment, quantity=2, startDate="2027-07-01", endDate="2027-07-03")

    assert (response.status_code, response.json["total"]) == (201, 600)


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_total"),
    [
        ("2027-03-27", "2027-03-29", 300),
        ("2027-10-30", "2027-11-01", 300),
        ("2027-06-29", "2027-07-02", 400),
        ("2027-07-05", "2027-07-05", 100),
        ("2028-02-28", "2028-03-01", 300),
    ],
    ids=["spring clock change", "autumn clock change", "month boundary", "one day", "leap day"],
)
def test_total_counts_calendar_days(time_machine, start_date, end_date, expected_total):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC))

    response = post_booking(
        EquipmentFactory(), startDate=start_date, endDate=end_date, expectedTotal=expected_total
    )

    assert response.json["total"] == expected_total


def test_dates_are_returned_as_sent():
    dates = {"startDate": "2027-07-01", "endDate": "2027-07-03"}

    assert post_booking(EquipmentFactory(), **dates).json.items() >= dates.items()


def test_expected_total_tolerates_floating_point_error():
    equipment = EquipmentFactory(daily_price=Decimal("99.90"))

    assert post_booking(equipment, expectedTotal=299.70000000000005).json["total"] == 299.7


def test_largest_possible_booking_is_accepted():
    equipment = EquipmentFactory(daily_price=Decimal(10_000_000), quantity=10_000)

    assert post_booking(equipment, 1, 365, quantity=10_000).json["total"] == 36_500_000_000_000


def test_stale_expected_total_is_refused_with_current_total():
    response = post_booking(EquipmentFactory(daily_price=Decimal(500)), expectedTotal=300)

    assert get_error(response) == (409, "price_changed")
    assert "₴1,500" in response.json["message"]


def test_booking_keeps_terms_from_time_of_request():
    equipment = EquipmentFactory(title="Tent", daily_price=Decimal(100), deposit=Decimal(500))
    booking_id = post_booking(equipment).json["id"]
    client = create_client(equipment.owner)

    client.patch(f"/equipment/{equipment.id}", json={"name": "Yurt", "dailyPrice": 9, "deposit": 9})

    expected_terms = {"equipmentName": "Tent", "dailyPrice": 100, "deposit": 500, "total": 300}
    assert client.get(f"/bookings/{booking_id}").json.items() >= expected_terms.items()


def test_request_notifies_owner():
    equipment = EquipmentFactory()

    post_booking(equipment)

    assert get_notification_kinds(equipment.owner) == [NotificationKind.BOOKING_REQUESTED]


def test_request_for_fully_booked_day_is_refused():
    booking = create_approved_booking(10, 12, quantity=2, equipment__quantity=2)

    response = post_booking(booking.equipment, 11, 11)

    assert get_error(response) == (409, "equipment_unavailable")
    assert response.json["message"] == "Unavailable on June 11, 2027: no units left."


@pytest.mark.parametrize(("quantity", "expected_status"), [(1, 201), (2, 409)])
def test_request_is_checked_against_daily_peak_not_sum(quantity, expected_status):
    equipment = EquipmentFactory(quantity=2)
    create_approved_booking(10, 10, equipment=equipment)
    create_approved_booking(12, 12, equipment=equipment)

    assert post_booking(equipment, 10, 12, quantity=quantity).status_code == expected_status


def test_refusal_names_first_short_day_and_units_left():
    equipment = EquipmentFactory(quantity=3)
    DowntimeFactory(equipment=equipment, **build_dates(11, 12))
    create_approved_booking(12, 12, equipment=equipment, quantity=2)

    response = post_booking(equipment, 10, 12, quantity=3)

    assert response.json["message"] == "Only 2 units left on June 11, 2027."


@pytest.mark.parametrize(
    ("quantity", "expected_message"),
    [
        (1, "На 10.06.2027 залишилася лише 1 одиниця."),
        (3, "На 10.06.2027 залишилося лише 3 одиниці."),
        (5, "На 10.06.2027 залишилося лише 5 одиниць."),
    ],
)
def test_refusal_uses_ukrainian_date_and_plural(quantity, expected_message):
    response = create_client(UserFactory()).post(
        f"/equipment/{EquipmentFactory(quantity=quantity).id}/bookings",
        json={**build_json_dates(10, 10), "quantity": 6, "expectedTotal": 600},
        headers={"Accept-Language": "uk"},
    )

    assert response.json["message"] == expected_message


@pytest.mark.parametrize(("start_day", "expected_status"), [(9, 422), (10, 201)])
def test_start_date_is_compared_with_date_in_kyiv(time_machine, start_day, expected_status):
    time_machine.move_to(datetime(2027, 6, 9, 21, 30, tzinfo=UTC))

    assert post_booking(EquipmentFactory(), start_day, 12).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("startDate", "2027-05-31"),
        ("startDate", "2027-06-31"),
        ("endDate", "2027-06-09"),
        ("endDate", "9999-12-31"),
        ("expectedTotal", None),
        ("expectedTotal", 1e300),
    ],
)
def test_request_names_invalid_field(field, value):
    assert list(post_booking(EquipmentFactory(), **{field: value}).json["fields"]) == [field]


def test_request_longer_than_365_days_is_refused():
    response = post_booking(EquipmentFactory(), 1, 366)

    assert response.json["fields"] == {"endDate": "Choose at most 365 days."}


def test_request_for_own_equipment_is_refused():
    equipment = EquipmentFactory()

    assert get_error(post_booking(equipment, renter=equipment.owner)) == (409, "own_resource")


def test_request_for_paused_equipment_is_refused():
    assert get_error(post_booking(EquipmentFactory(active=False))) == (409, "invalid_status")


def test_blocked_user_cannot_request_booking():
    equipment, renter = EquipmentFactory(), UserFactory()
    BlockFactory(blocker=equipment.owner, blocked=renter)

    assert post_booking(equipment, renter=renter).status_code == 404


def test_request_carries_own_event():
    event = EventFactory()

    response = post_booking(EquipmentFactory(), renter=event.owner, eventId=event.id)

    assert response.json["eventId"] == str(event.id)


def test_request_with_other_users_event_is_refused():
    response = post_booking(EquipmentFactory(), eventId=EventFactory().id)

    assert list(response.json["fields"]) == ["eventId"]
