import pytest

from tests.factories.chat import MessageFactory, report_message
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.reports import decide_report


@pytest.fixture
def message(conversation, sender):
    return MessageFactory(conversation=conversation, sender=sender)


def get_changed_ids(socket_client):
    return [event["conversationId"] for event in socket_client.get_events("conversation:changed")]


def test_block_announces_conversation(connect_socket, message, sender, recipient):
    recipient_client = connect_socket(recipient)

    create_client(sender).put(f"/me/blocks/{recipient.id}")

    assert get_changed_ids(recipient_client) == [str(message.conversation_id)]


def test_unblock_announces_conversation(connect_socket, message, sender, recipient):
    BlockFactory(blocker=sender, blocked=recipient)
    recipient_client = connect_socket(recipient)

    create_client(sender).delete(f"/me/blocks/{recipient.id}")

    assert get_changed_ids(recipient_client) == [str(message.conversation_id)]


def test_suspension_announces_conversation(connect_socket, message, sender, recipient):
    recipient_client = connect_socket(recipient)

    decide_report(ReportFactory(author=sender), "suspend-user")

    assert get_changed_ids(recipient_client) == [str(message.conversation_id)]


def test_account_deletion_announces_conversation(connect_socket, message, sender, recipient):
    recipient_client = connect_socket(recipient)

    create_client(sender).delete("/me")

    assert get_changed_ids(recipient_client) == [str(message.conversation_id)]


@pytest.mark.usefixtures("message")
def test_block_does_not_announce_conversation_with_third_user(connect_socket, sender, recipient):
    recipient_client = connect_socket(recipient)

    create_client(sender).put(f"/me/blocks/{UserFactory().id}")

    assert get_changed_ids(recipient_client) == []


@pytest.mark.usefixtures("conversation")
def test_block_does_not_announce_conversation_without_messages(connect_socket, sender, recipient):
    recipient_client = connect_socket(recipient)

    create_client(sender).put(f"/me/blocks/{recipient.id}")

    assert get_changed_ids(recipient_client) == []


def test_removed_message_is_announced_without_text(connect_socket, message, sender, recipient):
    sender_client = connect_socket(sender)

    decide_report(report_message(message, recipient), "remove-content")

    [event] = sender_client.get_events("message:removed")
    assert (event["id"], event["text"], event["isHidden"]) == (str(message.id), "", True)
