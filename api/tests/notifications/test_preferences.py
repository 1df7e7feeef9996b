from functools import partial

from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import run_concurrently

PATH = "/me/notification-preferences"


def get_disabled_switches(client):
    return {name for name, value in client.get(PATH).json.items() if value is False}


def test_all_switches_are_on_by_default():
    user = UserFactory()

    assert create_client(user).get(PATH).json == {
        "userId": str(user.id),
        "messages": True,
        "offers": True,
        "bookings": True,
        "events": True,
        "email": True,
    }


def test_update_keeps_omitted_switches():
    client = create_client(UserFactory())

    client.patch(PATH, json={"offers": False})
    client.patch(PATH, json={"email": False})

    assert get_disabled_switches(client) == {"offers", "email"}


def test_concurrent_first_updates_are_both_stored():
    client = create_client(UserFactory())

    run_concurrently(
        [partial(client.patch, PATH, json={name: False}) for name in ("offers", "events")]
    )

    assert get_disabled_switches(client) == {"offers", "events"}


def test_null_switch_is_rejected():
    response = create_client(UserFactory()).patch(PATH, json={"offers": None})

    assert get_error(response) == (422, "invalid_input")
