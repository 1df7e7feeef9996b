import pytest

from sprava.models.booking import BookingStatus
from tests.factories.equipment import BookingFactory, EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.rental import create_approved_booking, create_request
from tests.support.search import fetch_all_ids


def get_booking(booking, viewer):
    return create_client(viewer).get(f"/bookings/{booking.id}")


def test_booking_is_not_found_for_third_party():
    assert get_booking(BookingFactory(), UserFactory()).status_code == 404


def test_event_is_hidden_from_owner():
    event = EventFactory()
    booking = BookingFactory(renter=event.owner, event_id=event.id)

    assert get_booking(booking, booking.owner).json["eventId"] is None


@pytest.mark.parametrize(
    ("direction", "expected_names"),
    [("incoming", ["Lent"]), ("outgoing", ["Rented"]), ("", ["Lent", "Rented"])],
)
def test_direction_selects_bookings(direction, expected_names):
    user = UserFactory()
    BookingFactory(equipment__owner=user, equipment_name="Lent")
    BookingFactory(renter=user, equipment_name="Rented")
    BookingFactory(equipment_name="Unrelated")

    items = create_client(user).get(f"/me/bookings?direction={direction}").json["items"]

    assert [item["equipmentName"] for item in items] == expected_names


def test_bookings_are_paged_by_urgency_then_date():
    equipment = EquipmentFactory(quantity=9)
    bookings_in_reverse_order = [
        create_request(-20, -19, equipment=equipment, status=BookingStatus.RETURNED),
        create_request(-10, -9, equipment=equipment, status=BookingStatus.CANCELLED),
        create_approved_booking(5, 6, equipment=equipment),
        create_approved_booking(-8, 2, equipment=equipment),
        create_approved_booking(-1, 1, equipment=equipment),
        create_request(20, 21, equipment=equipment),
        create_request(10, 11, equipment=equipment),
    ]

    booking_ids = fetch_all_ids("/me/bookings", viewer=equipment.owner, limit=1)

    assert booking_ids == [str(booking.id) for booking in reversed(bookings_in_reverse_order)]


def test_owner_list_marks_requests_that_no_longer_fit():
    equipment = EquipmentFactory(quantity=2)
    create_approved_booking(11, 12, equipment=equipment)
    create_request(8, 12, equipment=equipment, quantity=1)
    create_request(9, 12, equipment=equipment, quantity=2)
    create_request(10, 12, equipment__owner=equipment.owner)

    items = create_client(equipment.owner).get("/me/bookings").json["items"]

    expected_shortage = {"date": "2027-06-11", "availableQuantity": 1}
    assert [item["shortage"] for item in items] == [None, expected_shortage, None, None]


@pytest.mark.parametrize(
    ("party", "expected_shortage"),
    [("owner", {"date": "2027-06-12", "availableQuantity": 0}), ("renter", None)],
)
def test_booking_detail_shows_shortage_to_owner_only(party, expected_shortage):
    request = create_request(10, 12)
    create_approved_booking(12, 14, equipment=request.equipment)

    assert get_booking(request, getattr(request, party)).json["shortage"] == expected_shortage


@pytest.mark.parametrize(
    ("status", "day", "party", "expected_count"),
    [
        ("requested", 1, "owner", 1),
        ("requested", 0, "owner", 0),
        ("requested", 1, "renter", 0),
        ("approved", 2, "owner", 0),
        ("approved", 1, "owner", 1),
        ("approved", 0, "owner", 1),
        ("approved", 0, "renter", 0),
        ("returned", 0, "owner", 0),
    ],
)
def test_action_counts_hold_open_requests_and_due_returns(status, day, party, expected_count):
    booking = create_request(day, day, status=BookingStatus(status))

    counts = create_client(getattr(booking, party)).get("/me/action-counts").json

    assert counts["bookings"] == expected_count
