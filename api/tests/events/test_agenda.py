from datetime import date, datetime

import pytest

from sprava.models.application import ApplicationStatus
from sprava.models.booking import BookingStatus
from sprava.models.event import EventStatus
from sprava.models.project import ProjectStatus
from tests.factories.equipment import BookingFactory
from tests.factories.events import ApplicationFactory, EventFactory, create_planned_booking
from tests.factories.orders import ProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

FRIDAY, SATURDAY, SUNDAY = date(2027, 6, 18), date(2027, 6, 19), date(2027, 6, 20)
SATURDAY_NOON = datetime.fromisoformat("2027-06-19T12:00+03:00")


@pytest.fixture
def user():
    return UserFactory()


def get_agenda(user, **query):
    period = {"startDate": FRIDAY, "endDate": SUNDAY}
    return create_client(user).get("/me/agenda", query_string=period | query).json


def get_dated_kinds(user, **query):
    return [(item["startDate"], item["kind"]) for item in get_agenda(user, **query)["items"]]


def create_weekend_booking(status=BookingStatus.APPROVED, **fields):
    return BookingFactory(start_date=FRIDAY, end_date=SUNDAY, status=status, **fields)


def create_saturday_application(status=ApplicationStatus.ACCEPTED, **fields):
    return ApplicationFactory(event__starts_at=SATURDAY_NOON, status=status, **fields)


def test_agenda_links_entries_of_all_roles_in_chronological_order(user):
    project = ProjectFactory(performer=user, date=SATURDAY)
    own_event = EventFactory(owner=user, starts_at=SATURDAY_NOON.replace(hour=18))
    application = create_saturday_application(applicant=user)
    booking = create_weekend_booking(renter=user)

    items = get_agenda(user)["items"]

    assert [(item["kind"], item["linkPath"]) for item in items] == [
        ("pick_up", f"bookings/{booking.id}"),
        ("application", f"events/{application.event_id}"),
        ("own_event", f"events/{own_event.id}"),
        ("project", f"projects/{project.id}"),
        ("return", f"bookings/{booking.id}"),
    ]


def test_agenda_excludes_entries_of_other_users(user):
    ProjectFactory(date=SATURDAY)
    create_saturday_application()
    create_weekend_booking()

    assert get_dated_kinds(user) == []


def test_client_sees_project(user):
    ProjectFactory(client=user, date=SATURDAY)

    assert get_dated_kinds(user) == [("2027-06-19", "project")]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"date": SATURDAY, "status": ProjectStatus.CANCELLED}, id="cancelled"),
        pytest.param({"date": date(2027, 6, 21)}, id="after period"),
        pytest.param({"date": None}, id="undated"),
    ],
)
def test_agenda_excludes_project(user, fields):
    ProjectFactory(performer=user, **fields)

    assert get_dated_kinds(user) == []


def test_equipment_owner_sees_pick_up_and_return(user):
    create_weekend_booking(equipment__owner=user)

    assert get_dated_kinds(user) == [("2027-06-18", "pick_up"), ("2027-06-20", "return")]


def test_agenda_excludes_pick_up_before_period(user):
    create_weekend_booking(renter=user)

    assert get_dated_kinds(user, startDate=SATURDAY) == [("2027-06-20", "return")]


def test_early_return_is_listed_on_its_actual_date(user):
    returned_at = SATURDAY_NOON.replace(hour=1)
    create_weekend_booking(renter=user, status=BookingStatus.RETURNED, returned_at=returned_at)

    assert get_dated_kinds(user) == [("2027-06-18", "pick_up"), ("2027-06-19", "return")]


@pytest.mark.parametrize("status", ["requested", "declined", "cancelled"])
def test_agenda_excludes_unconfirmed_booking(user, status):
    create_weekend_booking(renter=user, status=BookingStatus(status))

    assert get_dated_kinds(user) == []


def test_agenda_does_not_reveal_event_to_equipment_owner(event):
    booking = create_planned_booking(event, start_date=FRIDAY, status=BookingStatus.APPROVED)

    assert get_agenda(booking.owner)["items"][0]["booking"]["eventId"] is None


def test_application_entry_carries_role(user):
    create_saturday_application(applicant=user, role="Photographer")

    assert get_agenda(user)["items"][0]["role"] == "Photographer"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"status": ApplicationStatus.PENDING}, id="pending"),
        pytest.param({"status": ApplicationStatus.WITHDRAWN}, id="withdrawn"),
        pytest.param({"event__status": EventStatus.CANCELLED}, id="cancelled event"),
        pytest.param({"event__deleted_at": SATURDAY_NOON}, id="deleted event"),
    ],
)
def test_agenda_excludes_application(user, fields):
    create_saturday_application(applicant=user, **fields)

    assert get_dated_kinds(user) == []


def test_own_event_with_several_applicants_is_listed_once(user):
    event = EventFactory(owner=user, starts_at=SATURDAY_NOON)
    ApplicationFactory.create_batch(2, event=event, status=ApplicationStatus.ACCEPTED)

    assert get_dated_kinds(user) == [("2027-06-19", "own_event")]


@pytest.mark.parametrize(
    ("start", "end", "expected_dates"),
    [
        ("2027-06-19T22:00+03:00", "2027-06-20T02:00+03:00", ("2027-06-19", "2027-06-20")),
        ("2027-06-19T22:00+03:00", "2027-06-20T00:00+03:00", ("2027-06-19", "2027-06-19")),
        ("2027-03-28T00:30+02:00", "2027-03-29T00:15+03:00", ("2027-03-28", "2027-03-29")),
        ("2027-10-31T00:00+03:00", "2027-10-31T23:30+02:00", ("2027-10-31", "2027-10-31")),
    ],
    ids=["across midnight", "until midnight", "23-hour day", "25-hour day"],
)
def test_event_covers_its_dates_in_kyiv(user, start, end, expected_dates):
    starts_at, ends_at = datetime.fromisoformat(start), datetime.fromisoformat(end)
    EventFactory(owner=user, starts_at=starts_at, ends_at=ends_at)
    last_date = expected_dates[-1]

    [item] = get_agenda(user, startDate=last_date, endDate=last_date)["items"]

    assert (item["startDate"], item["endDate"]) == expected_dates


def test_event_date_follows_requested_time_zone(user):
    EventFactory(owner=user, starts_at=SATURDAY_NOON.replace(hour=2))

    dated_kinds = get_dated_kinds(user, endDate=FRIDAY, timeZone="America/Los_Angeles")

    assert dated_kinds == [("2027-06-18", "own_event")]


def test_two_jobs_on_one_day_conflict(user):
    ProjectFactory(performer=user, date=SATURDAY)
    create_saturday_application(applicant=user)

    assert get_agenda(user)["conflictDates"] == ["2027-06-19"]


def test_second_day_of_event_conflicts_with_project(user):
    EventFactory(owner=user, starts_at=SATURDAY_NOON, ends_at=SATURDAY_NOON.replace(day=20))
    ProjectFactory(performer=user, date=SUNDAY)

    assert get_agenda(user)["conflictDates"] == ["2027-06-20"]


def test_hiring_and_renting_do_not_conflict_with_own_event(user):
    EventFactory(owner=user, starts_at=SATURDAY_NOON)
    ProjectFactory(client=user, date=SATURDAY)
    BookingFactory(renter=user, start_date=SATURDAY, status=BookingStatus.APPROVED)

    assert get_agenda(user)["conflictDates"] == []


@pytest.mark.parametrize(
    ("status", "expected_is_job"), [(ProjectStatus.ACTIVE, True), (ProjectStatus.COMPLETED, False)]
)
def test_project_is_a_job_until_it_is_done(user, status, expected_is_job):
    ProjectFactory(performer=user, date=SATURDAY, status=status)

    assert get_agenda(user)["items"][0]["isJob"] is expected_is_job


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("startDate", "18.06.2027"),
        ("endDate", "2027-06-17"),
        ("endDate", "2029-01-01"),
        ("timeZone", "Europe"),
    ],
)
def test_agenda_names_invalid_parameter(user, field, value):
    assert list(get_agenda(user, **{field: value})["fields"]) == [field]
