from datetime import date, datetime, timedelta

import pytest

from sprava.models.application import ApplicationStatus
from sprava.models.booking import BookingStatus
from tests.factories.equipment import BookingFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.orders import ProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

THURSDAY, FRIDAY, SATURDAY, SUNDAY = (date(2027, 6, day) for day in range(17, 21))
SATURDAY_NIGHT = datetime.fromisoformat("2027-06-19T01:00+03:00")


@pytest.fixture
def user():
    return UserFactory()


def get_first_date(user, **query):
    query_string = {"startDate": FRIDAY, "endDate": SUNDAY, **query}
    response = create_client(user).get("/me/agenda/first-date", query_string=query_string)
    return response.json["firstDate"]


def test_entries_of_other_users_give_no_date(user):
    ProjectFactory(date=SATURDAY)
    EventFactory(starts_at=SATURDAY_NIGHT)

    assert get_first_date(user) is None


def test_earliest_entry_gives_date(user):
    EventFactory(owner=user, starts_at=SATURDAY_NIGHT)
    ProjectFactory(performer=user, date=SUNDAY)
    ProjectFactory(performer=user, date=FRIDAY)

    assert get_first_date(user) == "2027-06-18"


@pytest.mark.parametrize(
    ("start_date", "expected_date"),
    [
        pytest.param(SATURDAY, "2027-06-19", id="pick-up"),
        pytest.param(THURSDAY, "2027-06-20", id="return"),
    ],
)
def test_booking_gives_its_first_date_in_period(start_date, expected_date, user):
    BookingFactory(
        renter=user, start_date=start_date, end_date=SUNDAY, status=BookingStatus.APPROVED
    )

    assert get_first_date(user) == expected_date


def test_accepted_application_gives_event_date_in_time_zone(user):
    ApplicationFactory(
        applicant=user, event__starts_at=SATURDAY_NIGHT, status=ApplicationStatus.ACCEPTED
    )

    assert get_first_date(user, timeZone="Europe/London") == "2027-06-18"


def test_event_that_starts_before_period_gives_start_date(user):
    EventFactory(owner=user, starts_at=SATURDAY_NIGHT - timedelta(days=3), ends_at=SATURDAY_NIGHT)

    assert get_first_date(user) == "2027-06-18"
