from datetime import UTC, datetime, timedelta

import pytest

from sprava.core.clock import get_current_time
from sprava.models.event import EventStatus
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.uploads import UploadFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.instants import convert_to_milliseconds

STARTS_AT = convert_to_milliseconds(datetime(2090, 6, 19, 11, tzinfo=UTC))
HOUR_MILLISECONDS = 3_600_000


def post_event(organizer, **fields):
    body = {
        "title": "Riverside summer festival",
        "city": "Київ",
        "startsAt": STARTS_AT,
        "endsAt": STARTS_AT + 8 * HOUR_MILLISECONDS,
    }
    return create_client(organizer).post("/events", json=body | fields)


def patch_event(event, **fields):
    return create_client(event.owner).patch(f"/events/{event.id}", json=fields)


def test_create_event_publishes_it_for_its_organizer():
    organizer = UserFactory()

    response = post_event(organizer)

    assert response.status_code == 201
    assert response.json["status"] == "published"
    assert response.json["organizerId"] == str(organizer.id)


def test_created_event_is_readable_by_another_user():
    fields = {
        "description": "Two stages\nand a food court",
        "venue": "Trukhaniv Island",
        "startsAt": STARTS_AT + 1,
        "endsAt": STARTS_AT + 999,
        "isOpportunity": True,
        "rolesWanted": ["DJ", "Photographer"],
    }
    event_id = post_event(UserFactory(), **fields).json["id"]

    response = create_client(UserFactory()).get(f"/events/{event_id}")

    assert response.json.items() >= fields.items()


def test_create_event_requires_organizer_role():
    assert get_error(post_event(UserFactory(roles=["client"]))) == (403, "role_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("title", "ab", id="short title"),
        pytest.param("venue", "a" * 121, id="long venue"),
        pytest.param("startsAt", 1_600_000_000_000, id="past start"),
        pytest.param("startsAt", "tomorrow", id="non-numeric start"),
        pytest.param("endsAt", STARTS_AT, id="end equal to start"),
        pytest.param("endsAt", STARTS_AT - 1, id="end before start"),
        pytest.param("endsAt", STARTS_AT + 366 * 24 * HOUR_MILLISECONDS, id="over a year"),
        pytest.param("rolesWanted", list("abcdefghijklmnopqrstu"), id="21 roles"),
    ],
)
def test_create_event_names_invalid_field(field, value):
    response = post_event(UserFactory(), **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_create_event_accepts_start_in_current_minute(time_machine):
    time_machine.move_to(datetime(2090, 6, 19, 11, 0, 30, tzinfo=UTC))

    assert post_event(UserFactory()).status_code == 201


def test_create_event_removes_duplicate_roles():
    response = post_event(UserFactory(), rolesWanted=["Звукорежисер", "DJ", " звукорежисер "])

    assert response.json["rolesWanted"] == ["Звукорежисер", "DJ"]


def test_create_event_stores_blank_venue_as_null():
    assert post_event(UserFactory(), venue="  ").json["venue"] is None


def test_create_event_stores_cover():
    organizer = UserFactory()
    cover_url = f"http://localhost/media/{UploadFactory(owner=organizer).file_name}"

    assert post_event(organizer, coverUrl=cover_url).json["coverUrl"] == cover_url


def test_create_event_rejects_cover_of_another_user():
    cover_url = f"http://localhost/media/{UploadFactory().file_name}"

    response = post_event(UserFactory(), coverUrl=cover_url)

    assert list(response.json["fields"]) == ["coverUrl"]


def test_update_event_removes_cover():
    event = EventFactory(photos=["cover.jpg"])

    assert patch_event(event, coverUrl=None).json["coverUrl"] is None


def test_update_event_keeps_omitted_fields():
    event = EventFactory(venue="Trukhaniv Island")

    patch_event(event, title="Autumn festival")

    assert (event.title, event.venue) == ("Autumn festival", "Trukhaniv Island")


def test_update_event_accepts_unchanged_past_start():
    event = EventFactory(ended=True)

    response = patch_event(event, startsAt=convert_to_milliseconds(event.starts_at))

    assert response.status_code == 200


def test_update_event_rejects_start_after_stored_end():
    response = patch_event(EventFactory(), startsAt=STARTS_AT)

    assert response.json["fields"] == {"endsAt": "The end must be after the start."}


def test_update_event_rejects_changed_end_in_past():
    event = EventFactory(ended=True)

    response = patch_event(event, endsAt=convert_to_milliseconds(event.ends_at) + 1)

    assert response.json["fields"] == {"endsAt": "This time has already passed."}


def test_update_cancelled_event_is_refused():
    response = patch_event(EventFactory(status=EventStatus.CANCELLED), title="Autumn festival")

    assert get_error(response) == (409, "invalid_status")


def test_update_event_does_not_require_organizer_role():
    event = EventFactory(owner__roles=["client"])

    assert patch_event(event, title="Autumn festival").status_code == 200


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/cancel")]
)
def test_only_organizer_changes_event(method, path_suffix):
    response = create_client(UserFactory()).open(
        f"/events/{EventFactory().id}{path_suffix}", method=method, json={"reason": "Storm"}
    )

    assert get_error(response) == (403, "forbidden")


def test_organizer_sees_application_counts():
    event = ApplicationFactory().event

    body = create_client(event.owner).get(f"/events/{event.id}").json

    assert (body["applicationCount"], body["pendingApplicationCount"]) == (1, 1)


def test_ended_event_has_no_pending_application_count():
    event = ApplicationFactory(event__ended=True).event

    body = create_client(event.owner).get(f"/events/{event.id}").json

    assert (body["applicationCount"], body["pendingApplicationCount"]) == (1, 0)


def test_applicant_does_not_see_application_counts():
    application = ApplicationFactory()

    body = create_client(application.applicant).get(f"/events/{application.event_id}").json

    assert (body["applicationCount"], body["pendingApplicationCount"]) == (None, None)


def test_own_events_list_scheduled_soonest_first_then_ended():
    organizer, now = UserFactory(), get_current_time()
    next_event = EventFactory(owner=organizer, starts_at=now + timedelta(days=1))
    later_event = EventFactory(owner=organizer, starts_at=now + timedelta(days=9))
    recent_event = EventFactory(owner=organizer, starts_at=now - timedelta(days=1))
    old_event = EventFactory(owner=organizer, starts_at=now - timedelta(days=9))

    response = create_client(organizer).get("/me/events")

    expected_events = [next_event, later_event, recent_event, old_event]
    assert get_item_ids(response) == [str(event.id) for event in expected_events]


def test_own_events_continue_from_cursor():
    event = EventFactory()
    later_event = EventFactory(owner=event.owner, starts_at=event.ends_at)
    client = create_client(event.owner)
    cursor = client.get("/me/events?limit=1").json["nextCursor"]

    response = client.get("/me/events", query_string={"cursor": cursor})

    assert get_item_ids(response) == [str(later_event.id)]


def test_own_events_exclude_events_of_other_users():
    EventFactory()

    assert get_item_ids(create_client(UserFactory()).get("/me/events")) == []


def test_own_events_are_paged_beyond_32_bit_epoch_seconds():
    organizer = UserFactory()
    EventFactory(owner=organizer, starts_at=datetime(2039, 1, 1, tzinfo=UTC))
    later_event = EventFactory(owner=organizer, starts_at=datetime(2040, 1, 1, tzinfo=UTC))
    client = create_client(organizer)

    cursor = client.get("/me/events?limit=1").json["nextCursor"]

    assert get_item_ids(client.get(f"/me/events?cursor={cursor}")) == [str(later_event.id)]
