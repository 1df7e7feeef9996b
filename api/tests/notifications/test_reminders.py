from datetime import date, datetime, timedelta

import pytest
import time_machine

from sprava.core.clock import get_day_start
from sprava.models.application import ApplicationStatus
from sprava.models.booking import BookingStatus
from sprava.models.event import EventStatus
from sprava.models.notification import Notification
from sprava.models.project import ProjectStatus
from sprava.tasks.reminders import send_reminders
from tests.factories.equipment import BookingFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.orders import ProjectFactory
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows, get_notification_kinds

TODAY = date(2027, 6, 9)
TOMORROW = date(2027, 6, 10)
NEXT_WEEK = date(2027, 6, 16)
NOW = datetime.fromisoformat("2027-06-09T10:00+03:00")


def run_reminders(at=NOW):
    with time_machine.travel(at):
        send_reminders()


def create_done_project(*, hours_ago):
    marked_done_at = NOW - timedelta(hours=hours_ago)
    return ProjectFactory(status=ProjectStatus.DONE_PENDING, marked_done_at=marked_done_at)


@pytest.mark.parametrize("party", ["client", "performer"])
def test_party_is_reminded_day_before_project(party):
    project = ProjectFactory(date=TOMORROW)

    run_reminders()

    assert get_notification_kinds(getattr(project, party)) == ["project_reminder"]


@pytest.mark.parametrize(
    ("status", "project_date"),
    [("active", None), ("active", TODAY), ("active", NEXT_WEEK), ("cancelled", TOMORROW)],
)
def test_other_project_gets_no_reminder(status, project_date):
    ProjectFactory(status=ProjectStatus(status), date=project_date)

    run_reminders()

    assert count_rows(Notification) == 0


@pytest.mark.parametrize(("kyiv_hour", "expected_count"), [(9, 0), (10, 2), (20, 2), (21, 0)])
def test_only_daytime_run_sends_reminders(kyiv_hour, expected_count):
    ProjectFactory(date=TOMORROW)

    run_reminders(NOW.replace(hour=kyiv_hour))

    assert count_rows(Notification) == expected_count


@pytest.mark.parametrize("party", ["renter", "owner"])
@pytest.mark.parametrize(
    ("status", "start_date", "end_date", "expected_kinds"),
    [
        ("approved", TOMORROW, NEXT_WEEK, ["booking_pick_up_reminder"]),
        ("approved", TOMORROW, TOMORROW, ["booking_pick_up_reminder"]),
        ("approved", TODAY, TOMORROW, ["booking_return_reminder"]),
        ("approved", TODAY, NEXT_WEEK, []),
        ("requested", TOMORROW, NEXT_WEEK, []),
        ("returned", TODAY, TOMORROW, []),
    ],
)
def test_booking_reminder_follows_dates(party, status, start_date, end_date, expected_kinds):
    booking = BookingFactory(status=BookingStatus(status), start_date=start_date, end_date=end_date)

    run_reminders()

    assert get_notification_kinds(getattr(booking, party)) == expected_kinds


@pytest.mark.parametrize(
    ("starts_at", "expected_kinds"),
    [
        ("2027-06-09T20:59Z", []),
        ("2027-06-09T21:00Z", ["event_reminder"]),
        ("2027-06-10T20:59Z", ["event_reminder"]),
        ("2027-06-10T21:00Z", []),
    ],
)
def test_organizer_is_reminded_of_event_on_next_kyiv_day(starts_at, expected_kinds):
    event = EventFactory(starts_at=datetime.fromisoformat(starts_at))

    run_reminders()

    assert get_notification_kinds(event.owner) == expected_kinds


@pytest.mark.parametrize(
    ("status", "expected_kinds"),
    [("accepted", ["event_reminder"]), ("pending", []), ("rejected", []), ("withdrawn", [])],
)
def test_only_accepted_applicant_is_reminded(status, expected_kinds):
    application = ApplicationFactory(
        status=ApplicationStatus(status), event__starts_at=get_day_start(TOMORROW)
    )

    run_reminders()

    assert get_notification_kinds(application.applicant) == expected_kinds


@pytest.mark.parametrize(
    "fields", [{"status": EventStatus.CANCELLED}, {"deleted_at": NOW}, {"owner__suspended_at": NOW}]
)
def test_unavailable_event_gets_no_reminder(fields):
    EventFactory(starts_at=get_day_start(TOMORROW), **fields)

    run_reminders()

    assert count_rows(Notification) == 0


def test_moved_event_gets_new_reminder():
    event = EventFactory(starts_at=get_day_start(TOMORROW))
    run_reminders()
    event.starts_at += timedelta(days=7)
    event.ends_at += timedelta(days=7)

    run_reminders(NOW + timedelta(days=7))

    assert get_notification_kinds(event.owner) == ["event_reminder", "event_reminder"]


@pytest.mark.parametrize(
    ("hours_ago", "expected_kinds"),
    [(71, []), (72, ["project_confirmation_reminder"]), (240, ["project_confirmation_reminder"])],
)
def test_client_is_reminded_to_confirm_after_three_days(hours_ago, expected_kinds):
    project = create_done_project(hours_ago=hours_ago)

    run_reminders()

    assert get_notification_kinds(project.client) == expected_kinds


def test_confirmation_reminder_is_not_repeated_next_day():
    create_done_project(hours_ago=72)

    run_reminders()
    run_reminders(NOW + timedelta(days=1))

    assert count_rows(Notification) == 1


def test_project_marked_done_again_gets_new_confirmation_reminder():
    project = create_done_project(hours_ago=72)
    run_reminders()
    project.marked_done_at = NOW

    run_reminders(NOW + timedelta(days=3))

    assert count_rows(Notification) == 2


def test_second_run_repeats_no_reminder():
    ProjectFactory(date=TOMORROW)
    BookingFactory(status=BookingStatus.APPROVED, start_date=TOMORROW)
    EventFactory(starts_at=get_day_start(TOMORROW))

    run_reminders()
    run_reminders(NOW + timedelta(hours=1))

    assert count_rows(Notification) == 5


def test_concurrent_runs_remind_once(app):
    project = ProjectFactory(date=TOMORROW)

    with time_machine.travel(NOW):
        run_concurrently([app.extensions["celery"].tasks["reminders.send"]] * 3)

    assert get_notification_kinds(project.client) == ["project_reminder"]


def test_run_covers_every_batch(monkeypatch):
    monkeypatch.setattr("sprava.services.reminders.BATCH_SIZE", 2)
    EventFactory.create_batch(5, starts_at=get_day_start(TOMORROW))

    run_reminders()

    assert count_rows(Notification) == 5
