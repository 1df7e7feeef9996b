import logging

import pytest

from sprava.core.i18n import Language
from sprava.integrations.push import LogPushSender, PushMessage
from sprava.models.notification import NotificationKind
from sprava.tasks.outbox import sweep_outbox
from tests.factories.notifications import DeviceFactory, NotificationPreferencesFactory
from tests.factories.orders import OrderFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.notifications import send_chat_message, send_notification

ALL_SWITCHES_OFF = dict.fromkeys(("messages", "offers", "bookings", "events", "email"), False)
SWITCH_CASES = [
    ("offers", NotificationKind.ORDER_UPDATED),
    ("offers", NotificationKind.OFFER_ACCEPTED),
    ("offers", NotificationKind.PROJECT_EVENT_MOVED),
    ("bookings", NotificationKind.BOOKING_REQUESTED),
    ("events", NotificationKind.APPLICATION_ACCEPTED),
    ("events", NotificationKind.EVENT_REMINDER),
]


@pytest.fixture
def user():
    user = UserFactory(language=Language.UK)
    DeviceFactory(user=user, token="device-token")
    return user


def test_offer_is_pushed_in_language_of_order_owner(user, push_sender):
    order = OrderFactory(owner=user, title="Фотограф на весілля")

    response = create_client(UserFactory()).post(
        f"/orders/{order.id}/offers", json={"price": 500, "message": ""}
    )
    sweep_outbox()

    assert push_sender.messages == [
        PushMessage(
            user_id=str(user.id),
            device_token="device-token",
            platform="ios",
            kind="offer_received",
            title="Нова пропозиція: 500\xa0₴",
            body="Фотограф на весілля",
            link=f"sprava://offers/{response.json['id']}",
        )
    ]


@pytest.mark.parametrize(("switch", "kind"), SWITCH_CASES)
def test_disabled_switch_suppresses_push(switch, kind, user, push_sender):
    NotificationPreferencesFactory(user=user, **{switch: False})

    send_notification(user, kind)
    sweep_outbox()

    assert push_sender.messages == []


@pytest.mark.parametrize(("switch", "kind"), SWITCH_CASES)
def test_other_switches_do_not_suppress_push(switch, kind, user, push_sender):
    NotificationPreferencesFactory(user=user, **{**ALL_SWITCHES_OFF, switch: True})

    send_notification(user, kind)
    sweep_outbox()

    assert len(push_sender.messages) == 1


def test_only_saved_searches_and_moderation_have_no_switch():
    preferences = NotificationPreferencesFactory(**ALL_SWITCHES_OFF)

    assert set(filter(preferences.allows_kind, NotificationKind)) == {
        NotificationKind.SAVED_SEARCH_MATCHED,
        NotificationKind.CONTENT_APPROVED,
        NotificationKind.CONTENT_REMOVED,
    }


def test_message_push_names_sender_without_text(user, push_sender):
    send_chat_message(user, sender__display_name="Тарас", text="Код від дверей 4321")
    sweep_outbox()

    [push] = push_sender.messages
    assert (push.title, push.body) == ("Тарас", "Нове повідомлення")


def test_disabled_messages_switch_suppresses_message_push(user, push_sender):
    NotificationPreferencesFactory(user=user, messages=False)

    send_chat_message(user)
    sweep_outbox()

    assert push_sender.messages == []


def test_push_log_holds_no_text_or_token(user, push_sender, caplog):
    message = send_chat_message(user)
    sweep_outbox()

    with caplog.at_level(logging.INFO, logger="sprava.push"):
        LogPushSender().send_push(push_sender.messages[0])

    assert caplog.messages == [
        f"Push user_id={user.id} platform=ios kind=message_received "
        f"link=sprava://conversations/{message.conversation_id}"
    ]
