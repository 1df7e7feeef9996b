from datetime import date, datetime, timedelta

import pytest
from icalendar import Calendar

from sprava.core.clock import get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.event import EventStatus
from sprava.models.project import ProjectStatus
from tests.factories.equipment import BookingFactory
from tests.factories.events import EventFactory
from tests.factories.orders import ProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error


def get_calendar_file(subject, viewer, language="en"):
    path = f"/{subject.link_path}/calendar-file"
    return create_client(viewer).get(path, headers={"Accept-Language": language})


def get_calendar_entry(subject, viewer, language="en"):
    content = get_calendar_file(subject, viewer, language).json["content"]
    [entry] = Calendar.from_ical(content).events
    return entry


@pytest.mark.parametrize(
    ("start", "end", "expected_start", "expected_end"),
    [
        ("2027-06-19T22:00+03", "2027-06-20T04:00+03", "20270619T190000Z", "20270620T010000Z"),
        ("2027-03-28T02:30+02", "2027-03-28T04:30+03", "20270328T003000Z", "20270328T013000Z"),
        ("2027-10-31T03:30+03", "2027-10-31T03:30+02", "20271031T003000Z", "20271031T013000Z"),
    ],
    ids=["across midnight", "skipped hour", "repeated hour"],
)
def test_event_times_are_written_in_utc(start, end, expected_start, expected_end):
    starts_at, ends_at = datetime.fromisoformat(start), datetime.fromisoformat(end)
    event = EventFactory(starts_at=starts_at, ends_at=ends_at)

    content = get_calendar_file(event, UserFactory()).json["content"]

    assert f"\r\nDTSTART:{expected_start}\r\nDTEND:{expected_end}\r\n" in content


@pytest.mark.parametrize(
    "description",
    [
        pytest.param("Sound, light; C:\\new", id="delimiters"),
        pytest.param("a\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:b", id="calendar syntax"),
        pytest.param("Літній фестиваль 🎷" * 100, id="folded multibyte text"),
    ],
)
def test_description_survives_round_trip(description):
    event = EventFactory(description=description)

    entry = get_calendar_entry(event, event.owner)

    assert entry.description == f"{description}\n\nsprava://events/{event.id}"


def test_backslash_before_capital_n_is_not_a_line_break():
    event = EventFactory(title="Canon\\Nikon")

    assert get_calendar_entry(event, event.owner).summary == "Canon\\\N{WORD JOINER}Nikon"


def test_control_characters_are_removed():
    event = EventFactory(title="Jazz\x07 night")

    assert get_calendar_entry(event, event.owner).summary == "Jazz night"


def test_file_name_contains_no_user_text():
    project = ProjectFactory(date=date(2027, 6, 19), order__title="Фото / відео")

    assert get_calendar_file(project, project.client).json["fileName"] == "sprava-2027-06-19.ics"


@pytest.mark.parametrize(
    ("language", "expected_location"), [("en", "Atlas, Kyiv"), ("uk", "Atlas, Київ")]
)
def test_event_location_follows_language(language, expected_location):
    event = EventFactory(venue="Atlas")

    assert get_calendar_entry(event, event.owner, language).location == expected_location


def test_file_of_edited_event_supersedes_previous_file(event, time_machine):
    previous_entry = get_calendar_entry(event, event.owner)
    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    create_client(event.owner).patch(f"/events/{event.id}", json={"venue": "Atlas"})

    entry = get_calendar_entry(event, event.owner)

    assert entry.uid == previous_entry.uid
    assert entry.sequence > previous_entry.sequence


def test_cancelled_event_is_marked_cancelled():
    event = EventFactory(status=EventStatus.CANCELLED)

    assert get_calendar_entry(event, event.owner).status == "CANCELLED"


def test_deleted_event_has_no_file():
    event = EventFactory(deleted_at=get_current_time())

    assert get_calendar_file(event, event.owner).status_code == 404


def test_project_is_an_all_day_entry():
    project = ProjectFactory(date=date(2027, 10, 31))

    entry = get_calendar_entry(project, project.performer)

    assert (entry.start, entry.end) == (date(2027, 10, 31), date(2027, 11, 1))


def test_cancelled_project_is_marked_cancelled():
    project = ProjectFactory(date=date(2027, 6, 19), status=ProjectStatus.CANCELLED)

    assert get_calendar_entry(project, project.client).status == "CANCELLED"


def test_project_without_date_has_no_file():
    project = ProjectFactory(date=None)

    assert get_error(get_calendar_file(project, project.client)) == (409, "invalid_status")


def test_booking_entry_includes_its_last_day():
    booking = BookingFactory(start_date=date(2027, 3, 27), end_date=date(2027, 3, 29))

    entry = get_calendar_entry(booking, booking.renter)

    assert (entry.start, entry.end) == (date(2027, 3, 27), date(2027, 3, 30))


def test_booking_summary_follows_language():
    booking = BookingFactory(equipment_name="Намет {3}", quantity=2)

    assert get_calendar_entry(booking, booking.owner, "uk").summary == "Оренда: Намет {3} × 2"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (BookingStatus.REQUESTED, "TENTATIVE"),
        (BookingStatus.APPROVED, "CONFIRMED"),
        (BookingStatus.CANCELLED, "CANCELLED"),
    ],
)
def test_booking_entry_follows_booking_status(status, expected_status):
    booking = BookingFactory(status=status)

    assert get_calendar_entry(booking, booking.renter).status == expected_status


@pytest.mark.parametrize("create_subject", [ProjectFactory, BookingFactory])
def test_file_is_hidden_from_unrelated_user(create_subject):
    assert get_calendar_file(create_subject(), UserFactory()).status_code == 404
