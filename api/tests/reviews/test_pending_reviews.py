from datetime import timedelta

import pytest

from sprava.core.clock import get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.notification import Notification, NotificationKind
from sprava.tasks.reviews import send_review_reminders
from tests.factories.equipment import BookingFactory
from tests.factories.orders import ProjectFactory
from tests.factories.reviews import CompletedProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.queries import count_rows, get_notification_kinds
from tests.support.reviews import create_project_completed_ago, write_review


def get_pending_page(user, **query):
    return create_client(user).get("/me/pending-reviews", query_string=query).json


def list_pending_engagements(user, **query):
    items = get_pending_page(user, **query)["items"]
    return [(item["engagementType"], item["engagementId"]) for item in items]


def test_pending_reviews_are_listed_by_ascending_deadline():
    booking = BookingFactory(status=BookingStatus.RETURNED)
    project = CompletedProjectFactory(client=booking.renter)

    engagements = list_pending_engagements(booking.renter)

    assert engagements == [("booking", str(booking.id)), ("project", str(project.id))]


def test_cursor_continues_after_first_page():
    booking = BookingFactory(status=BookingStatus.RETURNED)
    project = CompletedProjectFactory(client=booking.renter)
    cursor = get_pending_page(booking.renter, limit=1)["nextCursor"]

    assert list_pending_engagements(booking.renter, cursor=cursor) == [("project", str(project.id))]


def test_pending_review_names_subject_and_listing():
    project = CompletedProjectFactory()

    [item] = get_pending_page(project.client)["items"]

    assert item["subject"]["displayName"] == project.performer.display_name
    assert item["listing"]["title"] == project.order.title


def test_written_review_is_not_pending():
    project = CompletedProjectFactory()

    write_review(project, project.client)

    assert list_pending_engagements(project.client) == []


def test_review_stays_pending_after_other_party_writes():
    project = CompletedProjectFactory()

    write_review(project, project.client)

    assert list_pending_engagements(project.performer) == [("project", str(project.id))]


def test_review_is_not_pending_after_deadline():
    assert list_pending_engagements(create_project_completed_ago(days=14).client) == []


def test_review_is_not_pending_before_completion():
    assert list_pending_engagements(ProjectFactory().client) == []


def test_review_of_deleted_user_is_not_pending():
    project = CompletedProjectFactory(performer__deleted_at=get_current_time())

    assert list_pending_engagements(project.client) == []


def test_review_is_not_pending_for_third_party():
    CompletedProjectFactory()

    assert list_pending_engagements(UserFactory()) == []


def test_reminder_task_run_twice_reminds_once():
    project = create_project_completed_ago(days=2)

    send_review_reminders()
    send_review_reminders()

    assert get_notification_kinds(project.client) == [NotificationKind.PROJECT_REVIEW_REMINDER]


def test_both_booking_parties_get_reminder_that_links_to_booking():
    returned_at = get_current_time() - timedelta(days=2)
    booking = BookingFactory(status=BookingStatus.RETURNED, returned_at=returned_at)

    send_review_reminders()

    is_reminder = Notification.kind == NotificationKind.BOOKING_REVIEW_REMINDER
    assert count_rows(Notification, is_reminder, Notification.link_path == booking.link_path) == 2


@pytest.mark.parametrize("day_count", [1, 14])
def test_no_reminder_is_sent_outside_reminder_period(day_count):
    project = create_project_completed_ago(days=day_count)

    send_review_reminders()

    assert get_notification_kinds(project.client) == []


def test_author_of_written_review_is_not_reminded():
    project = create_project_completed_ago(days=2)
    write_review(project, project.client)

    send_review_reminders()

    assert get_notification_kinds(project.client) == []
