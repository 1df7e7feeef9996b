"""What moving, cancelling and deleting an event does to applicants and suppliers."""

from functools import partial

import pytest

from sprava.models.application import Application, ApplicationStatus
from sprava.models.booking import BookingStatus
from sprava.models.event import EventStatus
from sprava.models.notification import NotificationKind
from sprava.models.order import OrderStatus
from sprava.models.project import ProjectStatus
from tests.factories.events import (
    ApplicationFactory,
    EventFactory,
    create_planned_booking,
    create_planned_project,
)
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import run_concurrently
from tests.support.instants import convert_to_milliseconds
from tests.support.queries import count_rows, get_notification_kinds


def patch_event(event, **fields):
    return create_client(event.owner).patch(f"/events/{event.id}", json=fields)


def move_event(event):
    return patch_event(event, startsAt=convert_to_milliseconds(event.starts_at) - 86_400_000)


def cancel_event(event):
    return create_client(event.owner).post(f"/events/{event.id}/cancel", json={"reason": "Storm"})


def delete_event(event):
    return create_client(event.owner).delete(f"/events/{event.id}")


@pytest.mark.parametrize("status", [ApplicationStatus.PENDING, ApplicationStatus.ACCEPTED])
@pytest.mark.parametrize(
    ("change_event", "expected_kind"),
    [
        (move_event, NotificationKind.EVENT_MOVED),
        (cancel_event, NotificationKind.EVENT_CANCELLED),
        (delete_event, NotificationKind.EVENT_CANCELLED),
    ],
)
def test_change_notifies_applicant_once(event, status, change_event, expected_kind):
    application = ApplicationFactory(event=event, status=status)

    change_event(event)

    assert get_notification_kinds(application.applicant) == [expected_kind]


@pytest.mark.parametrize("status", [ApplicationStatus.REJECTED, ApplicationStatus.WITHDRAWN])
def test_change_does_not_notify_former_applicant(event, status):
    application = ApplicationFactory(event=event, status=status)

    move_event(event)

    assert get_notification_kinds(application.applicant) == []


@pytest.mark.parametrize(
    ("change_event", "expected_kind"),
    [
        (move_event, NotificationKind.PROJECT_EVENT_MOVED),
        (cancel_event, NotificationKind.PROJECT_EVENT_CANCELLED),
        (delete_event, NotificationKind.PROJECT_EVENT_CANCELLED),
    ],
)
def test_change_notifies_performer(event, change_event, expected_kind):
    project = create_planned_project(event)

    change_event(event)

    assert get_notification_kinds(project.performer) == [expected_kind]


@pytest.mark.parametrize("status", [BookingStatus.REQUESTED, BookingStatus.APPROVED])
@pytest.mark.parametrize(
    ("change_event", "expected_kind"),
    [
        (move_event, NotificationKind.BOOKING_EVENT_MOVED),
        (cancel_event, NotificationKind.BOOKING_EVENT_CANCELLED),
        (delete_event, NotificationKind.BOOKING_EVENT_CANCELLED),
    ],
)
def test_change_notifies_equipment_owner(event, status, change_event, expected_kind):
    booking = create_planned_booking(event, status=status)

    change_event(event)

    assert get_notification_kinds(booking.owner) == [expected_kind]


def test_change_does_not_notify_former_supplier(event):
    supplier = UserFactory()
    create_planned_project(event, performer=supplier, status=ProjectStatus.COMPLETED)
    create_planned_project(event, performer=supplier, status=ProjectStatus.CANCELLED)
    create_planned_booking(event, equipment__owner=supplier, status=BookingStatus.DECLINED)

    move_event(event)

    assert get_notification_kinds(supplier) == []


@pytest.mark.parametrize("change_event", [move_event, cancel_event, delete_event])
def test_supplier_notifications_do_not_reveal_event(change_event):
    event, supplier = EventFactory(title="Surprise party"), UserFactory()
    create_planned_project(event, performer=supplier)
    create_planned_booking(event, equipment__owner=supplier)
    change_event(event)

    response = create_client(supplier).get("/notifications")

    assert len(response.json["items"]) == 2
    assert str(event.id) not in response.text
    assert event.title not in response.text


@pytest.mark.parametrize("change_event", [move_event, cancel_event])
@pytest.mark.parametrize("create_plan_item", [create_planned_project, create_planned_booking])
def test_change_leaves_project_and_booking_unchanged(event, change_event, create_plan_item):
    client, path = create_client(event.owner), f"/{create_plan_item(event).link_path}"
    expected_body = client.get(path).json

    change_event(event)

    response = client.get(path)
    assert (response.status_code, response.json) == (200, expected_body)


@pytest.mark.parametrize("fields", [{"city": "Львів"}, {"venue": "Trukhaniv Island"}])
def test_location_change_counts_as_move(event, fields):
    application = ApplicationFactory(event=event)

    patch_event(event, **fields)

    assert get_notification_kinds(application.applicant) == [NotificationKind.EVENT_MOVED]


def test_edit_with_unchanged_time_and_location_notifies_nobody(event):
    application = ApplicationFactory(event=event)
    starts_at = convert_to_milliseconds(event.starts_at)

    patch_event(event, title="Autumn festival", startsAt=starts_at, city="Kyiv", venue="")

    assert get_notification_kinds(application.applicant) == []


def test_cancelled_event_stays_readable_with_its_reason(event):
    cancel_event(event)

    body = create_client(UserFactory()).get(f"/events/{event.id}").json

    assert (body["status"], body["cancelReason"]) == ("cancelled", "Storm")


def test_cancel_event_rejects_pending_applications(event):
    application = ApplicationFactory(event=event)

    cancel_event(event)

    assert (application.status, event.pending_application_count) == (ApplicationStatus.REJECTED, 0)


@pytest.mark.parametrize("event_fields", [{"status": EventStatus.CANCELLED}, {"ended": True}])
def test_cancel_event_requires_scheduled_event(event_fields):
    assert get_error(cancel_event(EventFactory(**event_fields))) == (409, "invalid_status")


def test_applications_concurrent_with_cancellation_do_not_stay_pending(event):
    path = f"/events/{event.id}"
    cancel_call = partial(create_client(event.owner).post, f"{path}/cancel", json={"reason": "Ice"})
    application_calls = [
        partial(create_client(applicant).post, f"{path}/applications", json={})
        for applicant in UserFactory.create_batch(5)
    ]

    run_concurrently([cancel_call, *application_calls])

    assert count_rows(Application, Application.status == ApplicationStatus.PENDING) == 0


def test_deletion_detaches_order_in_progress(event):
    order = create_planned_project(event).order

    delete_event(event)

    assert (order.event_id, order.status) == (None, OrderStatus.IN_PROGRESS)


def test_deletion_detaches_approved_booking(event):
    booking = create_planned_booking(event, status=BookingStatus.APPROVED)

    delete_event(event)

    assert (booking.event_id, booking.status) == (None, BookingStatus.APPROVED)


def test_deleted_event_is_not_found(event):
    delete_event(event)

    assert create_client(event.owner).get(f"/events/{event.id}").status_code == 404


def test_application_outlives_deleted_event(event):
    application = ApplicationFactory(event=event)
    delete_event(event)

    [item] = create_client(application.applicant).get("/me/applications").json["items"]

    assert (item["event"]["status"], item["event"]["isDeleted"]) == ("cancelled", True)


@pytest.mark.parametrize("event_fields", [{"status": EventStatus.CANCELLED}, {"ended": True}])
def test_deleting_unscheduled_event_notifies_nobody(event_fields):
    event = EventFactory(**event_fields)
    application = ApplicationFactory(event=event, status=ApplicationStatus.ACCEPTED)

    response = delete_event(event)

    assert (response.status_code, get_notification_kinds(application.applicant)) == (204, [])
