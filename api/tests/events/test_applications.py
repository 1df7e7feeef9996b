from functools import partial

import pytest

from sprava.models.application import ApplicationStatus
from sprava.models.event import EventStatus
from sprava.models.notification import NotificationKind
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.queries import get_notification_kinds


def post_application(event, applicant, **fields):
    return create_client(applicant).post(f"/events/{event.id}/applications", json=fields)


def post_action(application, action, user):
    return create_client(user).post(f"/applications/{application.id}/{action}")


def list_application_ids(event, viewer, **query):
    path = f"/events/{event.id}/applications"
    return get_item_ids(create_client(viewer).get(path, query_string=query))


def test_create_application_stores_note_and_role():
    event = EventFactory(roles_wanted=["DJ"])

    response = post_application(event, UserFactory(), note="Own decks", role="DJ")

    assert response.status_code == 201
    assert response.json.items() >= {"note": "Own decks", "role": "DJ", "status": "pending"}.items()


def test_create_application_needs_no_account_role():
    assert post_application(EventFactory(), UserFactory(roles=["client"])).status_code == 201


def test_create_application_notifies_organizer():
    event = EventFactory()

    post_application(event, UserFactory())

    assert get_notification_kinds(event.owner) == [NotificationKind.APPLICATION_RECEIVED]


def test_create_application_to_own_event_is_refused():
    event = EventFactory()

    assert get_error(post_application(event, event.owner)) == (409, "own_resource")


@pytest.mark.parametrize(
    ("event_fields", "expected_message"),
    [
        ({"status": EventStatus.CANCELLED}, "This event has been cancelled."),
        ({"ended": True}, "This event has already ended."),
        ({"is_opportunity": False}, "This event is not taking applications."),
    ],
)
def test_create_application_to_closed_event_is_refused(event_fields, expected_message):
    response = post_application(EventFactory(**event_fields), UserFactory())

    assert (response.status_code, response.json["message"]) == (409, expected_message)


@pytest.mark.parametrize(
    ("field", "value"), [("note", "a" * 501), ("role", "Chef")], ids=["long note", "unlisted role"]
)
def test_create_application_names_invalid_field(field, value):
    response = post_application(EventFactory(roles_wanted=["DJ"]), UserFactory(), **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("status", ["pending", "accepted", "rejected"])
def test_second_application_is_refused(status):
    application = ApplicationFactory(status=ApplicationStatus(status))

    response = post_application(application.event, application.applicant)

    assert get_error(response) == (409, "already_exists")


def test_applicant_can_apply_again_after_withdrawal():
    application = ApplicationFactory(status=ApplicationStatus.WITHDRAWN)

    assert post_application(application.event, application.applicant).status_code == 201


def test_concurrent_applications_of_one_user_create_one():
    path = f"/events/{EventFactory().id}/applications"
    applicant = UserFactory()
    calls = [partial(create_client(applicant).post, path, json={}) for _ in range(5)]

    assert count_statuses(run_concurrently(calls)) == {201: 1, 409: 4}


def test_concurrent_applications_of_different_users_are_all_counted():
    event = EventFactory()
    path = f"/events/{event.id}/applications"
    applicants = UserFactory.create_batch(5)

    run_concurrently([partial(create_client(user).post, path, json={}) for user in applicants])

    assert (event.application_count, event.pending_application_count) == (5, 5)


@pytest.mark.parametrize(
    ("action", "expected_status"), [("accept", "accepted"), ("reject", "rejected")]
)
def test_decision_sets_status(action, expected_status):
    application = ApplicationFactory()

    assert post_action(application, action, application.organizer).json["status"] == expected_status


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [
        ("accept", NotificationKind.APPLICATION_ACCEPTED),
        ("reject", NotificationKind.APPLICATION_REJECTED),
    ],
)
def test_decision_notifies_applicant(action, expected_kind):
    application = ApplicationFactory()

    post_action(application, action, application.organizer)

    assert get_notification_kinds(application.applicant) == [expected_kind]


@pytest.mark.parametrize("action", ["accept", "reject"])
def test_decision_decrements_only_pending_count(action):
    application = ApplicationFactory()
    event = application.event

    post_action(application, action, event.owner)

    assert (event.application_count, event.pending_application_count) == (1, 0)


@pytest.mark.parametrize("action", ["accept", "reject"])
@pytest.mark.parametrize("status", ["accepted", "rejected", "withdrawn"])
def test_decision_requires_pending_application(action, status):
    application = ApplicationFactory(status=ApplicationStatus(status))

    response = post_action(application, action, application.organizer)

    assert get_error(response) == (409, "invalid_status")


def test_concurrent_decisions_apply_one():
    application = ApplicationFactory()
    path = f"/applications/{application.id}"
    calls = [
        partial(create_client(application.organizer).post, f"{path}/accept"),
        partial(create_client(application.organizer).post, f"{path}/reject"),
    ]

    assert count_statuses(run_concurrently(calls)) == {200: 1, 409: 1}


@pytest.mark.parametrize(("action", "party"), [("accept", "organizer"), ("withdraw", "applicant")])
def test_action_after_event_end_is_refused(action, party):
    application = ApplicationFactory(event__ended=True)

    response = post_action(application, action, getattr(application, party))

    assert get_error(response) == (409, "invalid_status")


@pytest.mark.parametrize("status", ["pending", "accepted"])
def test_withdraw_application_notifies_organizer(status):
    application = ApplicationFactory(status=ApplicationStatus(status))

    post_action(application, "withdraw", application.applicant)

    assert get_notification_kinds(application.organizer) == [NotificationKind.APPLICATION_WITHDRAWN]


def test_withdraw_application_decrements_both_counts():
    application = ApplicationFactory()
    event = application.event

    post_action(application, "withdraw", application.applicant)

    assert (event.application_count, event.pending_application_count) == (0, 0)


def test_withdraw_rejected_application_is_refused():
    application = ApplicationFactory(status=ApplicationStatus.REJECTED)

    response = post_action(application, "withdraw", application.applicant)

    assert get_error(response) == (409, "invalid_status")


@pytest.mark.parametrize(
    ("action", "party"),
    [("accept", "applicant"), ("reject", "applicant"), ("withdraw", "organizer")],
)
def test_action_of_other_party_is_forbidden(action, party):
    application = ApplicationFactory()

    response = post_action(application, action, getattr(application, party))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("action", ["accept", "reject", "withdraw"])
def test_application_is_hidden_from_unrelated_user(action):
    assert post_action(ApplicationFactory(), action, UserFactory()).status_code == 404


def test_organizer_lists_all_applications_pending_first():
    event = EventFactory()
    pending = ApplicationFactory(event=event)
    accepted = ApplicationFactory(event=event, status=ApplicationStatus.ACCEPTED)

    assert list_application_ids(event, event.owner) == [str(pending.id), str(accepted.id)]


def test_applicant_lists_only_own_application():
    event = EventFactory()
    application, _ = ApplicationFactory.create_batch(2, event=event)

    assert list_application_ids(event, application.applicant) == [str(application.id)]


@pytest.mark.parametrize("query", [{"role": "Фотограф"}, {"status": ApplicationStatus.ACCEPTED}])
def test_organizer_filters_applications(query):
    event = ApplicationFactory(role="DJ").event
    matching_application = ApplicationFactory(event=event, **query)

    assert list_application_ids(event, event.owner, **query) == [str(matching_application.id)]


def test_own_applications_list_current_ones_first():
    current = ApplicationFactory()
    past = ApplicationFactory(applicant=current.applicant, event__ended=True)

    response = create_client(current.applicant).get("/me/applications")

    assert get_item_ids(response) == [str(current.id), str(past.id)]


def test_own_applications_exclude_received_ones():
    organizer = ApplicationFactory().organizer

    assert get_item_ids(create_client(organizer).get("/me/applications")) == []
