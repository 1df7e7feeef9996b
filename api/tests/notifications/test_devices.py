from functools import partial

import pytest

from sprava.models.device import Device
from sprava.tasks.outbox import sweep_outbox
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.notifications import advance_time, send_notification
from tests.support.queries import count_rows


def register_device(client, token="token", platform="ios"):
    return client.post("/devices", json={"token": token, "platform": platform})


@pytest.fixture
def deliver_pushes(push_sender):
    """Return a function that sweeps the outbox and returns the tokens that received a push."""

    def sweep_and_list_tokens():
        sweep_outbox()
        return [message.device_token for message in push_sender.messages]

    return sweep_and_list_tokens


def test_push_reaches_every_device_of_user(deliver_pushes):
    user = UserFactory()
    register_device(create_client(user), "phone")
    register_device(create_client(user), "tablet")

    send_notification(user)

    assert deliver_pushes() == ["phone", "tablet"]


@pytest.mark.parametrize("previous_token", ["current", "outdated"])
def test_auth_session_keeps_only_latest_token(previous_token, deliver_pushes):
    user = UserFactory()
    client = create_client(user)
    register_device(client, previous_token)
    register_device(client, "current")

    send_notification(user)

    assert deliver_pushes() == ["current"]


def test_sign_out_deletes_device():
    client = create_client(UserFactory())
    register_device(client)

    client.delete("/auth/session")

    assert count_rows(Device) == 0


def test_token_moves_to_next_user_after_offline_sign_out(push_sender):
    previous_user, next_user = UserFactory.create_batch(2)
    register_device(create_client(previous_user))
    register_device(create_client(next_user))

    send_notification(previous_user)
    send_notification(next_user)
    sweep_outbox()

    assert [message.user_id for message in push_sender.messages] == [str(next_user.id)]


def test_queued_push_does_not_reach_next_owner_of_token(deliver_pushes):
    previous_user = UserFactory()
    register_device(create_client(previous_user))
    send_notification(previous_user)

    register_device(create_client(UserFactory()))

    assert deliver_pushes() == []


def test_device_of_expired_auth_session_gets_no_push(deliver_pushes):
    user = UserFactory()
    register_device(create_client(user))

    with advance_time(days=90):
        send_notification(user)

        assert deliver_pushes() == []


def test_device_can_register_during_onboarding():
    client = create_client(UserFactory(display_name="", city=""))

    assert register_device(client).status_code == 201


def test_concurrent_tokens_of_one_auth_session_leave_one_device():
    client = create_client(UserFactory())

    responses = run_concurrently([partial(register_device, client, token) for token in "abcd"])

    assert (count_statuses(responses), count_rows(Device)) == ({201: 4}, 1)


def test_concurrent_users_of_one_token_leave_one_device():
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    responses = run_concurrently([partial(register_device, client) for client in clients])

    assert (count_statuses(responses), count_rows(Device)) == ({201: 4}, 1)


@pytest.mark.parametrize(
    "fields", [{"token": " "}, {"token": "a" * 2049}, {"token": "токен"}, {"platform": "web"}]
)
def test_invalid_field_is_named(fields):
    response = register_device(create_client(UserFactory()), **fields)

    assert response.json["fields"].keys() == fields.keys()
