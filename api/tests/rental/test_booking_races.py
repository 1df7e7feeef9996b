from functools import partial
from random import Random

import pytest

from sprava.models.booking import Booking, BookingStatus
from sprava.models.notification import NotificationKind
from tests.factories.equipment import BookingFactory, EquipmentFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.queries import count_rows, get_notification_kinds
from tests.support.rental import build_json_dates, create_approved_booking, create_request


def prepare_call(user, method, path, **options):
    return partial(create_client(user).open, path, method=method, **options)


def prepare_owner_action(booking, action):
    return prepare_call(booking.owner, "POST", f"/bookings/{booking.id}/{action}")


def prepare_approvals(requests):
    return [prepare_owner_action(request, "approve") for request in requests]


def prepare_quantity_edit(equipment, quantity):
    path = f"/equipment/{equipment.id}"
    return prepare_call(equipment.owner, "PATCH", path, json={"quantity": quantity})


def create_random_request(random, equipment):
    start_day = random.randint(10, 16)
    end_day = start_day + random.randint(0, 3)
    return create_request(start_day, end_day, equipment=equipment, quantity=random.randint(1, 3))


def count_peak_units(bookings):
    approved = [booking for booking in bookings if booking.status is BookingStatus.APPROVED]
    return max(
        sum(other.quantity for other in approved if other.start_date <= day <= other.end_date)
        for day in {booking.start_date for booking in approved}
    )


def test_one_of_two_approvals_sharing_a_day_succeeds():
    equipment = EquipmentFactory(quantity=1)
    requests = [create_request(*days, equipment=equipment) for days in ((10, 12), (12, 14))]

    assert count_statuses(run_concurrently(prepare_approvals(requests))) == {200: 1, 409: 1}


def test_50_simultaneous_approvals_reserve_exactly_the_quantity():
    requests = BookingFactory.create_batch(50, equipment=EquipmentFactory(quantity=7))

    assert count_statuses(run_concurrently(prepare_approvals(requests))) == {200: 7, 409: 43}


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_50_simultaneous_approvals_with_quantity_edits_never_overbook(seed):
    random = Random(seed)
    equipment = EquipmentFactory(quantity=10)
    requests = [create_random_request(random, equipment) for _ in range(50)]
    edits = [prepare_quantity_edit(equipment, quantity) for quantity in range(3, 13)]
    calls = prepare_approvals(requests) + edits
    random.shuffle(calls)

    responses = run_concurrently(calls)

    assert count_statuses(responses).keys() == {200, 409}
    assert count_peak_units(requests) <= equipment.quantity


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"quantity": 1}),
        ("DELETE", "", None),
        ("POST", "/downtimes", {**build_json_dates(12, 14), "quantity": 1}),
    ],
    ids=["quantity edit", "deletion", "downtime"],
)
def test_approval_and_conflicting_change_exclude_each_other(method, path_suffix, body):
    request = create_request(10, 12, quantity=2, equipment__quantity=2)
    path = f"/equipment/{request.equipment_id}{path_suffix}"
    change = prepare_call(request.owner, method, path, json=body)

    responses = run_concurrently([prepare_owner_action(request, "approve"), change])

    assert count_statuses(responses)[409] == 1


def test_simultaneous_returns_count_one_rental():
    booking = create_approved_booking(1, 2)

    run_concurrently([prepare_owner_action(booking, "return") for _ in range(4)])

    assert booking.owner.completed_rental_count == 1


def test_double_submit_creates_one_booking_and_one_notification():
    equipment = EquipmentFactory()
    submit_request = prepare_call(
        UserFactory(),
        "POST",
        f"/equipment/{equipment.id}/bookings",
        json={**build_json_dates(10, 12), "quantity": 1, "expectedTotal": 300},
        headers={"Idempotency-Key": "booking-form"},
    )

    run_concurrently([submit_request, submit_request])

    assert count_rows(Booking) == 1
    assert get_notification_kinds(equipment.owner) == [NotificationKind.BOOKING_REQUESTED]
