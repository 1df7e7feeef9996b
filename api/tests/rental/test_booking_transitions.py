import pytest

from sprava.core.clock import get_current_time
from sprava.models.booking import BookingStatus
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.queries import get_notification_kinds
from tests.support.rental import (
    create_approved_booking,
    create_request,
    get_available_quantities,
    post_action,
)

parametrize_transitions = pytest.mark.parametrize(
    ("status", "start_day", "party", "action", "expected_status"),
    [
        ("requested", 10, "owner", "approve", "approved"),
        ("requested", 1, "owner", "approve", "approved"),
        ("requested", 10, "owner", "decline", "declined"),
        ("requested", 10, "renter", "cancel", "cancelled"),
        ("requested", 1, "renter", "cancel", "cancelled"),
        ("approved", 2, "renter", "cancel", "cancelled"),
        ("approved", 2, "owner", "cancel", "cancelled"),
        ("approved", 1, "owner", "cancel", "cancelled"),
        ("approved", 1, "owner", "return", "returned"),
    ],
)


@parametrize_transitions
def test_action_changes_status(status, start_day, party, action, expected_status):
    booking = create_request(start_day, 12, status=BookingStatus(status))

    assert post_action(booking, party, action).json["status"] == expected_status


@parametrize_transitions
def test_action_notifies_other_party(status, start_day, party, action, expected_status):
    booking = create_request(start_day, 12, status=BookingStatus(status))

    post_action(booking, party, action)

    recipient = {"owner": booking.renter, "renter": booking.owner}[party]
    assert get_notification_kinds(recipient) == [f"booking_{expected_status}"]


@pytest.mark.parametrize(
    ("status", "start_day", "party", "action"),
    [
        ("requested", 0, "owner", "approve"),
        ("requested", 10, "owner", "cancel"),
        ("requested", 1, "owner", "return"),
        ("approved", 10, "owner", "approve"),
        ("approved", 10, "owner", "decline"),
        ("approved", 1, "renter", "cancel"),
        ("approved", 2, "owner", "return"),
        ("declined", 10, "owner", "approve"),
        ("declined", 10, "renter", "cancel"),
        ("cancelled", 10, "owner", "approve"),
        ("cancelled", 1, "owner", "return"),
        ("returned", 1, "owner", "cancel"),
        ("returned", 1, "owner", "return"),
    ],
)
def test_action_in_wrong_status_or_period_is_refused(status, start_day, party, action):
    booking = create_request(start_day, 12, status=BookingStatus(status))

    assert get_error(post_action(booking, party, action)) == (409, "invalid_status")


@pytest.mark.parametrize("action", ["approve", "decline", "return"])
def test_renter_cannot_take_owner_action(action):
    assert get_error(post_action(create_request(1, 2), "renter", action)) == (403, "forbidden")


@pytest.mark.parametrize("action", ["approve", "decline", "cancel", "return"])
def test_action_by_third_party_is_not_found(action):
    path = f"/bookings/{create_request(1, 2).id}/{action}"

    assert create_client(UserFactory()).post(path, json={}).status_code == 404


def test_approval_rechecks_availability():
    request = create_request(10, 12)
    create_approved_booking(12, 14, equipment=request.equipment)

    response = post_action(request, "owner", "approve")

    assert response.json["message"] == "Unavailable on June 12, 2027: no units left."


def test_request_for_equipment_paused_later_can_be_approved():
    request = create_request(10, 12, equipment__active=False)

    assert post_action(request, "owner", "approve").json["status"] == "approved"


def test_request_of_suspended_renter_cannot_be_approved():
    request = create_request(10, 12, renter__suspended_at=get_current_time())

    assert get_error(post_action(request, "owner", "approve")) == (409, "recipient_unavailable")


def test_request_between_blocked_users_cannot_be_approved():
    request = create_request(10, 12)
    BlockFactory(blocker=request.renter, blocked=request.owner)

    assert get_error(post_action(request, "owner", "approve")) == (409, "recipient_unavailable")


@pytest.mark.parametrize("action", ["cancel", "return"])
def test_approved_booking_between_blocked_users_can_be_ended(action):
    booking = create_approved_booking(1, 2)
    BlockFactory(blocker=booking.renter, blocked=booking.owner)

    assert post_action(booking, "owner", action).status_code == 200


@pytest.mark.parametrize("reason", [None, " "])
def test_cancel_request_needs_no_reason(reason):
    response = post_action(create_request(10, 12), "renter", "cancel", reason=reason)

    assert (response.json["status"], response.json["cancelReason"]) == ("cancelled", None)


@pytest.mark.parametrize("reason", [None, " "])
def test_cancel_approved_booking_requires_reason(reason):
    response = post_action(create_approved_booking(10, 12), "renter", "cancel", reason=reason)

    assert list(response.json["fields"]) == ["reason"]


def test_cancel_records_party_and_reason():
    booking = create_approved_booking(10, 12)

    post_action(booking, "owner", "cancel", reason="Torn canvas")

    assert (booking.cancelled_by_id, booking.cancel_reason) == (booking.owner_id, "Torn canvas")


@pytest.mark.parametrize("action", ["cancel", "return"])
def test_ending_booking_frees_remaining_days(action):
    booking = create_approved_booking(0, 3)

    post_action(booking, "owner", action)

    assert get_available_quantities(booking.equipment, 1, 3) == [1, 1, 1]


def test_return_skips_availability_check():
    overdue_booking = create_approved_booking(-5, -1, quantity=3, equipment__quantity=1)

    assert post_action(overdue_booking, "owner", "return").json["status"] == "returned"


def test_return_records_time():
    booking = create_approved_booking(1, 2)

    post_action(booking, "owner", "return")

    assert booking.created_at < booking.returned_at < get_current_time()


def test_return_increments_only_owner_rental_count():
    booking = create_approved_booking(1, 2)

    post_action(booking, "owner", "return")

    assert (booking.owner.completed_rental_count, booking.renter.completed_rental_count) == (1, 0)
