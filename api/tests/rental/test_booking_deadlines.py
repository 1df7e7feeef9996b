from datetime import UTC, datetime

import pytest

from sprava.models.booking import BookingStatus
from sprava.models.notification import NotificationKind
from sprava.services import booking_deadlines
from sprava.tasks.bookings import decline_expired_requests, notify_about_overdue_bookings
from tests.support.api_client import create_client
from tests.support.queries import get_notification_kinds
from tests.support.rental import create_approved_booking, create_request, post_action


@pytest.mark.parametrize(
    ("status", "start_day", "expected_status"),
    [("requested", 0, "declined"), ("requested", 1, "requested"), ("approved", 0, "approved")],
)
def test_sweep_declines_only_requests_past_start_date(status, start_day, expected_status):
    booking = create_request(start_day, 5, status=BookingStatus(status))

    decline_expired_requests()

    assert booking.status == expected_status


def test_request_expires_at_midnight_in_kyiv(time_machine):
    request = create_request(9, 12)
    time_machine.move_to(datetime(2027, 6, 9, 21, 0, tzinfo=UTC))

    decline_expired_requests()

    assert request.is_expired


def test_expiry_notifies_renter_once():
    request = create_request(0, 5)

    decline_expired_requests()
    decline_expired_requests()

    assert get_notification_kinds(request.renter) == [NotificationKind.BOOKING_EXPIRED]


def test_request_cancelled_during_sweep_stays_cancelled(session):
    create_request(0, 5)
    [request] = booking_deadlines.list_expired_requests(session)
    post_action(request, "renter", "cancel")

    booking_deadlines.decline_expired_request(session, request)

    assert request.status is BookingStatus.CANCELLED


@pytest.mark.parametrize(
    ("status", "end_day", "expected_overdue"),
    [("approved", 0, True), ("approved", 1, False), ("returned", 0, False)],
)
def test_approved_booking_past_end_date_is_overdue(status, end_day, expected_overdue):
    booking = create_request(-3, end_day, status=BookingStatus(status))

    response = create_client(booking.renter).get(f"/bookings/{booking.id}")

    assert response.json["isOverdue"] is expected_overdue


@pytest.mark.parametrize("party", ["owner", "renter"])
def test_overdue_booking_notifies_each_party_once(party):
    booking = create_approved_booking(-3, 0)

    notify_about_overdue_bookings()
    notify_about_overdue_bookings()

    assert get_notification_kinds(getattr(booking, party)) == [NotificationKind.BOOKING_OVERDUE]


def test_booking_due_today_sends_no_overdue_notification():
    booking = create_approved_booking(-3, 1)

    notify_about_overdue_bookings()

    assert get_notification_kinds(booking.renter) == []
