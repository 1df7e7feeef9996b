from uuid import uuid4

import limits
import pytest

from sprava.core.clock import get_current_time
from sprava.core.i18n import Language
from sprava.core.limits import MESSAGE_RATE_LIMIT
from sprava.models.message import Message
from sprava.tasks.outbox import sweep_outbox
from tests.factories.chat import MessageFactory
from tests.factories.notifications import DeviceFactory
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.queries import count_rows
from tests.support.server_process import reserve_closed_port, run_server_process


def emit_messages(client, conversation, texts):
    """Emit all of `texts` without waiting for an acknowledgement."""
    for text in texts:
        client.emit_event("message:send", {"conversationId": conversation.id, "text": text})


def wait_for_messages(client, count):
    return [client.wait_for_event("message:new") for _ in range(count)]


def exhaust_message_rate_limit(app, user):
    limit = limits.parse(MESSAGE_RATE_LIMIT)
    app.extensions["event_rate_limiter"].hit(limit, "send_message", str(user.id), cost=limit.amount)


def test_acknowledgement_carries_stored_message(session, connect_socket, conversation, sender):
    acknowledgement = connect_socket(sender).send_message(
        conversation, "Добрий день 👋", clientMessageId="first"
    )

    message = session.get(Message, acknowledgement["message"]["id"])
    assert acknowledgement["message"] == {
        "id": str(message.id),
        "conversationId": str(conversation.id),
        "sequence": 1,
        "senderId": str(sender.id),
        "clientMessageId": "first",
        "text": "Добрий день 👋",
        "photoUrl": None,
        "photoWidth": None,
        "photoHeight": None,
        "isHidden": False,
        "sentAt": round(message.created_at.timestamp() * 1000),
        "readBy": [str(sender.id)],
    }


def test_message_reaches_recipient_on_other_process(
    connect_socket, second_server_port, conversation, sender, recipient
):
    recipient_client = connect_socket(recipient, port=second_server_port)

    acknowledgement = connect_socket(sender).send_message(conversation)

    assert recipient_client.wait_for_event("message:new") == acknowledgement["message"]


def test_message_reaches_both_devices_of_recipient(connect_socket, conversation, sender, recipient):
    phone, tablet = connect_socket(recipient), connect_socket(recipient)

    message = connect_socket(sender).send_message(conversation)["message"]

    assert phone.get_events("message:new") == tablet.get_events("message:new") == [message]


def test_message_reaches_other_device_of_sender(connect_socket, conversation, sender):
    tablet = connect_socket(sender)

    message = connect_socket(sender).send_message(conversation)["message"]

    assert tablet.get_events("message:new") == [message]


def test_message_does_not_reach_non_participant(connect_socket, conversation, sender):
    other_client = connect_socket(UserFactory())

    connect_socket(sender).send_message(conversation)

    assert other_client.get_events("message:new") == []


def test_burst_is_stored_and_delivered_in_order(
    connect_socket, second_server_port, conversation, sender, recipient
):
    recipient_client = connect_socket(recipient, port=second_server_port)
    texts = [f"Message {index}" for index in range(50)]

    emit_messages(connect_socket(sender), conversation, texts)

    messages = wait_for_messages(recipient_client, 50)
    assert [(item["sequence"], item["text"]) for item in messages] == list(enumerate(texts, 1))


def test_concurrent_senders_get_consecutive_sequences(
    connect_socket, second_server_port, conversation, sender, recipient
):
    sender_client = connect_socket(sender)
    recipient_client = connect_socket(recipient, port=second_server_port)

    emit_messages(sender_client, conversation, ["Question"] * 20)
    emit_messages(recipient_client, conversation, ["Answer"] * 20)

    messages = wait_for_messages(sender_client, 40)
    assert sorted(message["sequence"] for message in messages) == list(range(1, 41))


def test_client_clock_does_not_affect_order(connect_socket, conversation, sender, recipient):
    first_message = connect_socket(recipient).send_message(conversation)["message"]
    client_time = first_message["sentAt"] - 600_000

    acknowledgement = connect_socket(sender).send_message(conversation, sentAt=client_time)

    assert acknowledgement["message"]["sentAt"] >= first_message["sentAt"]


def test_retry_returns_first_message(connect_socket, conversation, sender):
    first_reply = connect_socket(sender).send_message(conversation, clientMessageId="first")

    assert connect_socket(sender).send_message(conversation, clientMessageId="first") == first_reply


def test_retry_is_delivered_once(connect_socket, conversation, sender, recipient):
    sender_client, recipient_client = connect_socket(sender), connect_socket(recipient)

    sender_client.send_message(conversation, clientMessageId="first")
    sender_client.send_message(conversation, clientMessageId="first")

    assert len(recipient_client.get_events("message:new")) == 1


def test_retry_is_pushed_once(connect_socket, push_sender, conversation, sender, recipient):
    DeviceFactory(user=recipient)
    client = connect_socket(sender)

    client.send_message(conversation, clientMessageId="first")
    client.send_message(conversation, clientMessageId="first")
    sweep_outbox()

    assert len(push_sender.messages) == 1


def test_concurrent_retries_on_two_processes_get_same_message(
    connect_socket, second_server_port, conversation, sender
):
    client, other_client = connect_socket(sender), connect_socket(sender, port=second_server_port)
    payload = {"conversationId": conversation.id, "text": "Hello", "clientMessageId": "first"}

    packet_id = client.emit_event("message:send", payload)
    other_packet_id = other_client.emit_event("message:send", payload)

    message = client.wait_for_acknowledgement(packet_id)["message"]
    assert other_client.wait_for_acknowledgement(other_packet_id)["message"] == message


def test_retry_of_stored_message_succeeds_after_block(connect_socket, sender, recipient):
    message = MessageFactory(sender=sender, recipient=recipient, client_message_id="first")
    BlockFactory(blocker=recipient, blocked=sender)

    reply = connect_socket(sender).send_message(message.conversation, clientMessageId="first")

    assert reply["message"]["id"] == str(message.id)


@pytest.mark.parametrize("client_message_ids", [("first", "second"), (None, None)], ids=str)
def test_same_text_again_is_second_message(
    connect_socket, conversation, sender, client_message_ids
):
    client = connect_socket(sender)

    client.send_message(conversation, "OK", clientMessageId=client_message_ids[0])
    client.send_message(conversation, "OK", clientMessageId=client_message_ids[1])

    assert count_rows(Message) == 2


def test_client_message_id_is_scoped_to_sender(connect_socket, conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=recipient, client_message_id="first")

    connect_socket(sender).send_message(conversation, clientMessageId="first")

    assert count_rows(Message) == 2


@pytest.mark.parametrize(
    "text", ["😀" * 2000, "<b>{name}</b> %s", "One\n\nTwo"], ids=["longest", "markup", "lines"]
)
def test_text_is_stored_verbatim(connect_socket, conversation, sender, text):
    assert connect_socket(sender).send_message(conversation, text)["message"]["text"] == text


@pytest.mark.parametrize(
    "text",
    ["", " \n ", "я" * 2001, "a\0b", "\ud83d", None, 5],
    ids=["empty", "blank", "too long", "NUL", "lone surrogate", "null", "number"],
)
def test_invalid_text_gets_field_error(connect_socket, conversation, sender, text):
    acknowledgement = connect_socket(sender).send_message(conversation, text)

    assert list(acknowledgement["error"]["fields"]) == ["text"]


@pytest.mark.parametrize("event_name", ["message:send", "message:read", "conversation:typing"])
@pytest.mark.parametrize("arguments", [(), ("text",), ([],), ({}, {}), ({"conversationId": 1},)])
def test_malformed_payload_gets_error_acknowledgement(
    connect_socket, sender, event_name, arguments
):
    acknowledgement = connect_socket(sender).call_event(event_name, *arguments)

    assert acknowledgement["error"]["code"] == "invalid_input"


def test_error_uses_language_selected_after_connecting(connect_socket, conversation, sender):
    client = connect_socket(sender)
    sender.language = Language.UK

    acknowledgement = client.send_message(conversation, conversationId=uuid4())

    assert acknowledgement == {"error": {"code": "not_found", "message": "Це більше недоступно."}}


def test_non_participant_cannot_send(connect_socket, conversation):
    assert connect_socket(UserFactory()).send_message(conversation)["error"]["code"] == "not_found"


@pytest.mark.parametrize("column", ["deleted_at", "suspended_at"])
def test_inactive_recipient_is_refused(connect_socket, conversation, sender, recipient, column):
    setattr(recipient, column, get_current_time())

    acknowledgement = connect_socket(sender).send_message(conversation)

    assert acknowledgement["error"]["code"] == "recipient_unavailable"


@pytest.mark.parametrize("party", ["blocker", "blocked"])
def test_block_stops_messages_both_ways(connect_socket, conversation, sender, recipient, party):
    block = BlockFactory(blocker=sender, blocked=recipient)

    acknowledgement = connect_socket(getattr(block, party)).send_message(conversation)

    assert acknowledgement["error"]["code"] == "recipient_unavailable"


def test_message_above_rate_limit_is_refused(app, connect_socket, conversation, sender):
    exhaust_message_rate_limit(app, sender)

    assert connect_socket(sender).send_message(conversation)["error"]["code"] == "rate_limited"


def test_rate_limit_applies_per_user(app, connect_socket, conversation, sender, recipient):
    exhaust_message_rate_limit(app, recipient)

    assert "message" in connect_socket(sender).send_message(conversation)


def test_message_is_stored_while_redis_is_down(settings, connect_socket, conversation, sender):
    with reserve_closed_port() as closed_port:
        redis_url = f"redis://127.0.0.1:{closed_port}"
        with run_server_process(settings.model_copy(update={"redis_url": redis_url})) as port:
            acknowledgement = connect_socket(sender, port=port).send_message(conversation)

    assert acknowledgement["message"]["sequence"] == conversation.last_sequence == 1
